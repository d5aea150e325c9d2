import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useCompanyMembersQuery } from "../../hooks/useCompanyMembers";
import { useMealPlansQuery } from "../../hooks/useMealPlans";
import { useMemberSelection } from "../../hooks/useMemberSelection";
import { useSearchText } from "../../hooks/useSearchText";
import { countSelectedMembers } from "../../utils/companyMembers";
import { formatPersonCount } from "../../utils/formatCount";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Divider from "../ui/Divider";
import Screen from "../ui/Screen";
import AssignPlanSheet from "./AssignPlanSheet";
import MealPlanBadge from "./MealPlanBadge";
import PersonCheckboxRow from "./PersonCheckboxRow";
import SearchablePeopleList from "./SearchablePeopleList";

const TITLES_BY_PURPOSE = { mealPlan: "Who gets the plan?", credit: "Who gets the credit?" };

/**
 * Selects members, across searches, and continues to their plan or their credit.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {"mealPlan" | "credit"} props.purpose
 * @param {string} [props.mealPlanId] Preselects the plan.
 */
export default function MemberSelection({ company, purpose, mealPlanId }) {
	const navigation = useNavigation();
	const [inputText, setInputText] = useState("");
	const searchText = useSearchText(inputText);
	const membersQuery = useCompanyMembersQuery(company.id, searchText);
	const { data: mealPlans } = useMealPlansQuery(company.id);
	const [isPlanSheetVisible, setIsPlanSheetVisible] = useState(false);
	const selection = useMemberSelection(company.id);
	const members = selection.selectedMembers;
	const selectedCount = countSelectedMembers(members, company);

	function openNextStep() {
		Keyboard.dismiss();
		if (purpose === "credit") {
			navigation.navigate("GiveCredit", { members });
		} else {
			setIsPlanSheetVisible(true);
		}
	}

	const everyoneRow = (
		<>
			<PersonCheckboxRow
				title="Everyone"
				subtitle={`${formatPersonCount(company.memberCount)} at ${company.name}`}
				isChecked={selection.isEveryoneSelected}
				onPress={selection.toggleEveryone}
			/>
			<Divider />
		</>
	);
	const footer = (
		<>
			{selection.error && <Banner tone="danger" message={getErrorMessage(selection.error)} />}
			<Button
				label="Continue"
				trailingLabel={selectedCount > 0 ? formatPersonCount(selectedCount) : undefined}
				requiresConnection
				disabled={selectedCount === 0}
				isLoading={selection.isPending}
				onPress={openNextStep}
			/>
		</>
	);

	return (
		<Screen title={TITLES_BY_PURPOSE[purpose]} isScrollable={false} footer={footer}>
			<SearchablePeopleList
				searchLabel="Search by name or e-mail"
				totalCount={company.memberCount}
				inputText={inputText}
				onChangeText={setInputText}
				query={membersQuery}
				keyExtractor={(member) => member.userId}
				// Above search results, "Everyone" could be read as every match.
				ListHeaderComponent={searchText === "" ? everyoneRow : null}
				renderItem={({ item: member }) => (
					<PersonCheckboxRow
						title={member.displayName}
						subtitle={member.email}
						badge={<MealPlanBadge mealPlanId={member.mealPlanId} mealPlans={mealPlans} />}
						isChecked={selection.isSelected(member)}
						disabled={selection.isPending}
						onPress={() => selection.toggleMember(member)}
					/>
				)}
			/>
			<AssignPlanSheet
				isVisible={isPlanSheetVisible}
				company={company}
				members={members}
				initialMealPlanId={mealPlanId}
				onClose={() => setIsPlanSheetVisible(false)}
				onAssigned={() => navigation.goBack()}
			/>
		</Screen>
	);
}
