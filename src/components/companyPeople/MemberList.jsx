import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { useCompanyMembersQuery } from "../../hooks/useCompanyMembers";
import { useMealPlansQuery } from "../../hooks/useMealPlans";
import { useModalSequence } from "../../hooks/useModalSequence";
import { useSearchText } from "../../hooks/useSearchText";
import ActionBar from "../company/ActionBar";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import MealPlanBadge from "./MealPlanBadge";
import MemberModals from "./MemberModals";
import PersonRow from "./PersonRow";
import SearchablePeopleList from "./SearchablePeopleList";

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function MemberList({ company }) {
	const navigation = useNavigation();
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
				totalCount={company.memberCount}
				inputText={inputText}
				onChangeText={setInputText}
				query={membersQuery}
				keyExtractor={(member) => member.userId}
				renderItem={({ item: member }) => (
					<PersonRow
						leading={<Avatar name={member.displayName} size={40} />}
						title={member.displayName}
						subtitle={member.isAdmin ? `Admin · ${member.email}` : member.email}
						badge={<MealPlanBadge mealPlanId={member.mealPlanId} mealPlans={mealPlans} />}
						onPress={() => openActions(member)}
					/>
				)}
				{...(hasIntroduction && {
					ListFooterComponent: Introduction,
					ListFooterComponentStyle: styles.introduction,
				})}
			/>
			<ActionBar>
				{company.memberCount > 1 && (
					<Button
						variant="secondary"
						label="Set plan"
						onPress={() => navigation.navigate("ChooseMembers", { purpose: "mealPlan" })}
					/>
				)}
				<Button label="Invite people" onPress={() => navigation.navigate("InvitePeople")} />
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

const styles = StyleSheet.create({
	introduction: { flexGrow: 1 },
});
