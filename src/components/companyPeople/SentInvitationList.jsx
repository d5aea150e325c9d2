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
import { describeResendError } from "../../utils/sentInvitations";
import { toZonedMoment } from "../../utils/time";
import SentInvitationModals from "../invitations/SentInvitationModals";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import ListRow from "../ui/ListRow";
import ActionBar from "./ActionBar";
import MealPlanBadge from "./MealPlanBadge";
import SearchablePeopleList from "./SearchablePeopleList";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {() => void} props.onInvite
 */
export default function SentInvitationList({ company, onInvite }) {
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

	return (
		<>
			<SearchablePeopleList
				searchLabel="Search by e-mail"
				inputText={inputText}
				onChangeText={setInputText}
				query={invitationsQuery}
				renderItem={({ item: invitation }) => (
					<ListRow
						title={invitation.email}
						subtitle={`Sent ${toZonedMoment(invitation.sentAt, company.timeZone).format("MMM D")}`}
						trailing={<MealPlanBadge mealPlanId={invitation.mealPlanId} mealPlans={mealPlans} />}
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
				<Button icon="person-add" label="Invite people" onPress={onInvite} />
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
