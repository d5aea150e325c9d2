import { useState } from "react";

import { useSignOutMutation } from "../../hooks/useAuth";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

export default function SignOutButton() {
	const [isDialogVisible, setIsDialogVisible] = useState(false);
	const signOutMutation = useSignOutMutation();

	return (
		<>
			<Button
				label="Sign out"
				variant="dangerText"
				icon="log-out-outline"
				onPress={() => setIsDialogVisible(true)}
			/>
			<ConfirmDialog
				isVisible={isDialogVisible}
				title="Sign out?"
				message="Your cart will be emptied, and this phone will stop getting order updates."
				confirmLabel="Yes, sign out"
				cancelLabel="Stay signed in"
				isDestructive
				isLoading={signOutMutation.isPending}
				onConfirm={signOutMutation.mutate}
				onCancel={() => setIsDialogVisible(false)}
			/>
		</>
	);
}
