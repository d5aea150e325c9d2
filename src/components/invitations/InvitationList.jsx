import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useConfirmDialog } from "../../hooks/useConfirmDialog";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import {
	useAcceptInvitationMutation,
	useDeclineInvitationMutation,
} from "../../hooks/useInvitations";
import { useHasMerchantTabs } from "../../hooks/useMerchantTabs";
import { showToast } from "../../stores/useToastStore";
import { describeCompanyInvitation } from "../../utils/describeCompanyInvitation";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playSuccessHaptic } from "../../utils/haptics";
import { describeStaffInvitation } from "../../utils/staffMessages";
import ConfirmDialog from "../modals/ConfirmDialog";
import InvitationCard from "./InvitationCard";

/**
 * The list holds the mutations, because a live event can remove a card before its request ends.
 *
 * @param {{invitations?: import("../../services/api/schema").ReceivedInvitation[]}} props
 */
export default function InvitationList({ invitations = [] }) {
	const navigation = useNavigation();
	const formatPrice = useFormatPrice();
	const acceptMutation = useAcceptInvitationMutation();
	const declineMutation = useDeclineInvitationMutation();
	const { openDialog, dialogProps } = useConfirmDialog();
	const hasMerchantTabs = useHasMerchantTabs();
	const joinedRestaurantId = acceptMutation.isSuccess
		? acceptMutation.variables.restaurantId
		: null;

	useEffect(() => {
		if (joinedRestaurantId && hasMerchantTabs) {
			navigation.popTo("MerchantTabs");
		}
	}, [hasMerchantTabs, joinedRestaurantId, navigation]);

	// Joining a restaurant can unmount the list, which cancels mutate's callbacks.
	async function acceptInvitation(invitation) {
		try {
			await acceptMutation.mutateAsync(invitation);
		} catch (error) {
			showInvitationError(error);
			return;
		}
		playSuccessHaptic();
		showToast({ tone: "success", title: `You joined ${invitation.inviterName}` });
		if (invitation.companyId) {
			navigation.navigate("Perks");
		}
	}

	function confirmDecline(invitation) {
		openDialog({
			title: "Decline this invitation?",
			message: `To join later, you'd need a new one from ${invitation.inviterName}.`,
			confirmLabel: "Decline invitation",
			cancelLabel: "Keep it",
			isDestructive: true,
			onConfirm: () => declineMutation.mutate(invitation, { onError: showInvitationError }),
		});
	}

	return (
		<>
			{invitations.map((invitation) => (
				<InvitationCard
					key={invitation.id}
					content={
						invitation.companyId
							? describeCompanyInvitation(invitation, formatPrice)
							: describeStaffInvitation(invitation)
					}
					isAccepting={isMutationPending(acceptMutation, invitation)}
					isDeclining={isMutationPending(declineMutation, invitation)}
					onAccept={() => acceptInvitation(invitation)}
					onDecline={() => confirmDecline(invitation)}
				/>
			))}
			{dialogProps && <ConfirmDialog {...dialogProps} />}
		</>
	);
}

function isMutationPending({ isPending, variables }, invitation) {
	return isPending && variables.id === invitation.id;
}

function showInvitationError(error) {
	showToast({
		tone: "danger",
		title: "Couldn't answer the invitation",
		message:
			error.code === "not_found" ? "It was withdrawn or already answered." : getErrorMessage(error),
	});
}
