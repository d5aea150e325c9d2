import { useState } from "react";

import { useAccountQuery } from "../../hooks/useAccount";
import { useLeaveCompanyMutation } from "../../hooks/usePerks";
import { showToast } from "../../stores/useToastStore";
import { getLeaveCompanyMessage } from "../../utils/perkMessages";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/** @param {{company: import("../../services/api/schema").CompanySummary}} props */
export default function LeaveCompanyAction({ company }) {
	const { data: account } = useAccountQuery();
	const leaveMutation = useLeaveCompanyMutation(company.id, () =>
		showToast({ title: `You left ${company.name}` }),
	);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	function openDialog() {
		leaveMutation.reset();
		setIsDialogVisible(true);
	}

	return (
		<>
			<Button label="Leave company" variant="dangerText" requiresConnection onPress={openDialog} />
			<ConfirmDialog
				isVisible={isDialogVisible}
				isDestructive
				title={`Leave ${company.name}?`}
				message={getLeaveCompanyMessage(account.role)}
				confirmLabel="Yes, leave"
				cancelLabel="Stay"
				isLoading={leaveMutation.isPending}
				error={leaveMutation.error}
				onConfirm={() =>
					leaveMutation.mutate(undefined, { onSuccess: () => setIsDialogVisible(false) })
				}
				onCancel={() => setIsDialogVisible(false)}
			/>
		</>
	);
}
