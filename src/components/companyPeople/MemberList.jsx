import { useState } from "react";
import { Keyboard } from "react-native";

import { useCompanyMembersQuery } from "../../hooks/useCompanyMembers";
import { useMealPlansQuery } from "../../hooks/useMealPlans";
import { useModalSequence } from "../../hooks/useModalSequence";
import { useSearchText } from "../../hooks/useSearchText";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import ListRow from "../ui/ListRow";
import ActionBar from "./ActionBar";
import MealPlanBadge from "./MealPlanBadge";
import MemberModals from "./MemberModals";
import SearchablePeopleList from "./SearchablePeopleList";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {() => void} props.onInvite
 * @param {() => void} props.onStartSelection
 */
export default function MemberList({ company, onInvite, onStartSelection }) {
	const [inputText, setInputText] = useState("");
	const membersQuery = useCompanyMembersQuery(company.id, useSearchText(inputText));
	const { data: mealPlans } = useMealPlansQuery(company.id);
	// Kept after the modals close, so that the name stays during the exit animation.
	const [activeMember, setActiveMember] = useState(null);
	const modals = useModalSequence();
	const hasIntroduction = company.memberCount === 1 && inputText === "" && membersQuery.isSuccess;

	function openActions(member) {
		Keyboard.dismiss();
		setActiveMember(member);
		modals.openModal("actions");
	}

	return (
		<>
			<SearchablePeopleList
				searchLabel="Search by name or e-mail"
				inputText={inputText}
				onChangeText={setInputText}
				query={membersQuery}
				keyExtractor={(member) => member.userId}
				renderItem={({ item: member }) => (
					<ListRow
						leading={<Avatar name={member.displayName} />}
						title={member.displayName}
						subtitle={member.isAdmin ? `Admin\n${member.email}` : member.email}
						trailing={<MealPlanBadge mealPlanId={member.mealPlanId} mealPlans={mealPlans} />}
						onPress={() => openActions(member)}
					/>
				)}
				{...(hasIntroduction && { ListFooterComponent: Introduction })}
			/>
			<ActionBar>
				<Button
					variant="secondary"
					icon="checkbox-outline"
					label="Select"
					onPress={onStartSelection}
				/>
				<Button icon="person-add" label="Invite people" onPress={onInvite} />
			</ActionBar>
			{activeMember && <MemberModals company={company} member={activeMember} modals={modals} />}
		</>
	);
}

function Introduction() {
	return (
		<EmptyStateView
			illustration="people-hugging"
			title="Just you so far"
			message="The people you invite appear here once they accept."
		/>
	);
}
