import { useState } from "react";

import { useAccountQuery } from "../../hooks/useAccount";
import { useRequestAccountDeletionMutation } from "../../hooks/useAccountDeletion";
import { useActiveOrdersQuery } from "../../hooks/useOrders";
import { listDeletionWarnings } from "../../utils/accountDeletion";
import DeletionTimeline from "../account/DeletionTimeline";
import ConfirmDialog from "../modals/ConfirmDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";

export default function DataDeletionScreen() {
	const { data: account } = useAccountQuery();
	const { data: activeOrders = [] } = useActiveOrdersQuery();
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
			<AppText role="heading" variant="title">
				This closes your account
			</AppText>
			{listDeletionWarnings(account, activeOrders).map((warning) => (
				<Banner key={warning} tone="accent" icon="warning" message={warning} />
			))}
			<DeletionTimeline account={account} />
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
