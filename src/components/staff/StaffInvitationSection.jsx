import { useState } from "react";

import { useModalSequence } from "../../hooks/useModalSequence";
import { useInviteStaffMutation, useWithdrawStaffInvitationMutation } from "../../hooks/useStaff";
import { describeStaffInviteError, getStaffRole } from "../../utils/staffMessages";
import { toZonedMoment } from "../../utils/time";
import SentInvitationModals from "../invitations/SentInvitationModals";
import Avatar from "../ui/Avatar";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").StaffInvitation[]} props.invitations
 */
export default function StaffInvitationSection({ restaurant, invitations }) {
	const resendMutation = useInviteStaffMutation(restaurant.id);
	const withdrawMutation = useWithdrawStaffInvitationMutation(restaurant.id);
	const [activeInvitation, setActiveInvitation] = useState(null);
	const modals = useModalSequence();

	function openActions(invitation) {
		setActiveInvitation(invitation);
		modals.openModal("actions");
	}

	function formatSubtitle(invitation) {
		const sentDate = toZonedMoment(invitation.sentAt, restaurant.timeZone).format("MMM D");
		return `${getStaffRole(invitation).label} · Sent ${sentDate}`;
	}

	return (
		<>
			{invitations.length > 0 && (
				<>
					<SectionHeader title="Invited" />
					<ListCard>
						{invitations.map((invitation) => (
							<ListRow
								key={invitation.id}
								leading={<Avatar name={invitation.email} size={40} />}
								title={invitation.email}
								titleLineCount={1}
								subtitle={formatSubtitle(invitation)}
								onPress={() => openActions(invitation)}
							/>
						))}
					</ListCard>
				</>
			)}
			{activeInvitation && (
				<SentInvitationModals
					invitation={activeInvitation}
					resendMutation={resendMutation}
					withdrawMutation={withdrawMutation}
					describeResendError={describeStaffInviteError}
					modals={modals}
				/>
			)}
		</>
	);
}
