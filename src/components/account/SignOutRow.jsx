import { useState } from "react";

import { useSignOutMutation } from "../../hooks/useAuth";
import ConfirmDialog from "../modals/ConfirmDialog";
import ListRow from "../ui/ListRow";

export default function SignOutRow() {
	const [isDialogVisible, setIsDialogVisible] = useState(false);
	const signOutMutation = useSignOutMutation();

	return (
		<>
			<ListRow title="Sign out" icon="log-out-outline" onPress={() => setIsDialogVisible(true)} />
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
