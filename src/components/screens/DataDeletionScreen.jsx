import { useState } from "react";

import { useAccountQuery } from "../../hooks/useAccount";
import { useRequestAccountDeletionMutation } from "../../hooks/useAccountDeletion";
import DeletionSummary from "../account/DeletionSummary";
import ConfirmDialog from "../modals/ConfirmDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";

export default function DataDeletionScreen() {
	const { data: account } = useAccountQuery();
	const deletionMutation = useRequestAccountDeletionMutation();
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	function openDialog() {
		deletionMutation.reset();
		setIsDialogVisible(true);
	}

	const footer = (
		<Button label="Delete my data" variant="danger" requiresConnection onPress={openDialog} />
	);

	return (
		<Screen title="Request data deletion" footer={footer}>
			<AppText color="textSecondary">
				This closes your account and signs you out on every phone. We delete your data within 30
				days, and confirm it by e-mail to <AppText variant="bodyStrong">{account.email}</AppText>.
			</AppText>
			{account.role === "staff" && (
				<Banner
					tone="accent"
					icon="storefront"
					message="If you're a restaurant's only owner, it will be taken off Swingby."
				/>
			)}
			{account.role === "admin" && (
				<Banner
					tone="accent"
					icon="briefcase"
					message="If you're your company's only admin, it will be suspended and everyone's credit will stop. Make someone else an admin first."
				/>
			)}
			<DeletionSummary company={account.company} />
			<ConfirmDialog
				isVisible={isDialogVisible}
				title="Delete your account and data?"
				message="You'll be signed out now, and your cards, stamps and order history will be deleted. This can't be undone."
				confirmLabel="Yes, delete my account"
				cancelLabel="Keep my account"
				isDestructive
				isLoading={deletionMutation.isPending}
				error={deletionMutation.error}
				onConfirm={deletionMutation.mutate}
				onCancel={() => setIsDialogVisible(false)}
			/>
		</Screen>
	);
}
