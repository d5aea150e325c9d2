import { showToast } from "../../stores/useToastStore";
import BottomSheet from "../modals/BottomSheet";
import MutationDialog from "../modals/MutationDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

/** @import { UseMutationResult } from "@tanstack/react-query" */

/**
 * One invitation's action sheet, named "actions", and its withdrawal dialog.
 *
 * @param {object} props
 * @param {{id: string, email: string}} props.invitation
 * @param {UseMutationResult} props.resendMutation Variables: the invitation.
 * @param {UseMutationResult} props.withdrawMutation Variables: the invitation's id.
 * @param {(error: Error) => string} props.describeResendError
 * @param {ReturnType<import("../../hooks/useModalSequence").useModalSequence>} props.modals
 */
export default function SentInvitationModals({
	invitation,
	resendMutation,
	withdrawMutation,
	describeResendError,
	modals,
}) {
	const { activeModal, closeModal, replaceModal, openPendingModal } = modals;

	function handleResent() {
		closeModal();
		showToast({ tone: "success", title: "Invitation sent again", message: invitation.email });
	}

	function handleHidden() {
		resendMutation.reset();
		openPendingModal();
	}

	return (
		<>
			<BottomSheet
				isVisible={activeModal === "actions"}
				title="Invitation"
				onClose={closeModal}
				onHidden={handleHidden}
			>
				<AppText color="textSecondary">{`${invitation.email} hasn't answered yet. They need to sign in to Swingby with this address.`}</AppText>
				{resendMutation.isError && (
					<Banner tone="danger" message={describeResendError(resendMutation.error)} />
				)}
				<Button
					icon="mail"
					label="Send again"
					requiresConnection
					isLoading={resendMutation.isPending}
					onPress={() => resendMutation.mutate(invitation, { onSuccess: handleResent })}
				/>
				<Button
					variant="danger"
					label="Withdraw invitation"
					requiresConnection
					onPress={() => replaceModal("withdrawal")}
				/>
			</BottomSheet>
			<MutationDialog
				isVisible={activeModal === "withdrawal"}
				isDestructive
				title="Withdraw this invitation?"
				message={`${invitation.email} won't be able to join unless you invite them again.`}
				confirmLabel="Withdraw"
				mutation={withdrawMutation}
				variables={invitation.id}
				successTitle="Invitation withdrawn"
				onClose={closeModal}
			/>
		</>
	);
}
