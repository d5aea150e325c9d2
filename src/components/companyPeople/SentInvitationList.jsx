import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import {
	useResendInvitationMutation,
	useSentInvitationsQuery,
	useWithdrawInvitationMutation,
} from "../../hooks/useCompanyInvitations";
import { useMealPlansQuery } from "../../hooks/useMealPlans";
import { useModalSequence } from "../../hooks/useModalSequence";
import { useSearchText } from "../../hooks/useSearchText";
import { useToday } from "../../hooks/useToday";
import { getCalendarDate } from "../../utils/calendarDates";
import { getMealPlanName } from "../../utils/mealPlanMessages";
import { describeResendError } from "../../utils/sentInvitations";
import { formatShortDate } from "../../utils/shortDates";
import ActionBar from "../company/ActionBar";
import SentInvitationModals from "../invitations/SentInvitationModals";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import PersonRow from "./PersonRow";
import SearchablePeopleList from "./SearchablePeopleList";

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function SentInvitationList({ company }) {
	const navigation = useNavigation();
	const today = useToday(company.timeZone);
	const [inputText, setInputText] = useState("");
	const invitationsQuery = useSentInvitationsQuery(company.id, useSearchText(inputText));
	const { data: mealPlans } = useMealPlansQuery(company.id);
	const resendMutation = useResendInvitationMutation(company.id);
	const withdrawMutation = useWithdrawInvitationMutation(company.id);
	// Kept after the modals close, so that the address stays during the exit animation.
	const [activeInvitation, setActiveInvitation] = useState(null);
	const modals = useModalSequence();

	function openActions(invitation) {
		Keyboard.dismiss();
		setActiveInvitation(invitation);
		modals.openModal("actions");
	}

	function formatSubtitle({ sentAt, mealPlanId }) {
		const sentDate = formatShortDate(getCalendarDate(sentAt, company.timeZone), today);
		return `Sent ${sentDate} · ${getMealPlanName(mealPlanId, mealPlans)}`;
	}

	return (
		<>
			<SearchablePeopleList
				searchLabel="Search by e-mail"
				totalCount={company.invitationCount}
				inputText={inputText}
				onChangeText={setInputText}
				query={invitationsQuery}
				renderItem={({ item: invitation }) => (
					<PersonRow
						leading={<Avatar name={invitation.email} size={40} />}
						title={invitation.email}
						subtitle={formatSubtitle(invitation)}
						onPress={() => openActions(invitation)}
					/>
				)}
				emptyState={
					<EmptyStateView
						illustration="incoming-envelope"
						title="No open invitations"
						message="The people you invite wait here until they answer."
					/>
				}
			/>
			<ActionBar>
				<Button label="Invite people" onPress={() => navigation.navigate("InvitePeople")} />
			</ActionBar>
			{activeInvitation && (
				<SentInvitationModals
					invitation={activeInvitation}
					resendMutation={resendMutation}
					withdrawMutation={withdrawMutation}
					describeResendError={describeResendError}
					modals={modals}
				/>
			)}
		</>
	);
}
