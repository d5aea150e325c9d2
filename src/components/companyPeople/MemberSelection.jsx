import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCompanyMembersQuery } from "../../hooks/useCompanyMembers";
import { useMealPlansQuery } from "../../hooks/useMealPlans";
import { useMemberSelection } from "../../hooks/useMemberSelection";
import { useSearchText } from "../../hooks/useSearchText";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { countSelectedMembers } from "../../utils/companyMembers";
import { formatPersonCount } from "../../utils/formatCount";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Divider from "../ui/Divider";
import OptionRow from "../ui/OptionRow";
import SectionHeader from "../ui/SectionHeader";
import ActionBar from "./ActionBar";
import AssignPlanSheet from "./AssignPlanSheet";
import MealPlanBadge from "./MealPlanBadge";
import SearchablePeopleList from "./SearchablePeopleList";

// The iOS back gesture dispatches POP.
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Selects members, across searches, for a plan or a credit.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {() => void} props.onClose
 */
export default function MemberSelection({ company, onClose }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const [inputText, setInputText] = useState("");
	const searchText = useSearchText(inputText);
	const membersQuery = useCompanyMembersQuery(company.id, searchText);
	const { data: mealPlans } = useMealPlansQuery(company.id);
	const [isPlanSheetVisible, setIsPlanSheetVisible] = useState(false);
	const selection = useMemberSelection(company.id);
	const members = selection.selectedMembers;
	const selectedCount = countSelectedMembers(members, company);
	const actionProps = {
		requiresConnection: true,
		disabled: selectedCount === 0,
		isLoading: selection.isPending,
	};

	// Going back ends the selection. Any other action, such as opening a push, leaves the portal.
	usePreventRemove(true, ({ data: { action } }) => {
		if (BACK_ACTION_TYPES.includes(action.type)) {
			onClose();
		} else {
			navigation.dispatch(action);
		}
	});

	const everyoneRow = (
		<>
			<OptionRow
				role="checkbox"
				label="Everyone"
				trailingLabel={formatPersonCount(company.memberCount)}
				isSelected={selection.isEveryoneSelected}
				onPress={selection.toggleEveryone}
			/>
			<Divider />
		</>
	);

	return (
		<View style={styles.fill}>
			<View style={styles.header}>
				<SectionHeader
					title={
						selectedCount === 0 ? "Choose people" : `${formatPersonCount(selectedCount)} chosen`
					}
					action={<Button variant="text" size="small" label="Cancel" onPress={onClose} />}
				/>
				{selection.error && <Banner tone="danger" message={getErrorMessage(selection.error)} />}
			</View>
			<SearchablePeopleList
				searchLabel="Search by name or e-mail"
				inputText={inputText}
				onChangeText={setInputText}
				query={membersQuery}
				keyExtractor={(member) => member.userId}
				// Above search results, "Everyone" could be read as every match.
				ListHeaderComponent={searchText === "" ? everyoneRow : null}
				renderItem={({ item: member }) => (
					<View style={styles.row}>
						<View style={styles.fill}>
							<OptionRow
								role="checkbox"
								label={member.displayName}
								description={member.email}
								isSelected={selection.isSelected(member)}
								disabled={selection.isPending}
								onPress={() => selection.toggleMember(member)}
							/>
						</View>
						<MealPlanBadge mealPlanId={member.mealPlanId} mealPlans={mealPlans} />
					</View>
				)}
			/>
			<ActionBar>
				<Button
					variant="secondary"
					icon="gift-outline"
					label="Give credit"
					onPress={() => navigation.navigate("GiveCredit", { members })}
					{...actionProps}
				/>
				<Button
					icon="restaurant"
					label="Set plan"
					onPress={() => setIsPlanSheetVisible(true)}
					{...actionProps}
				/>
			</ActionBar>
			<AssignPlanSheet
				isVisible={isPlanSheetVisible}
				company={company}
				members={members}
				onClose={() => setIsPlanSheetVisible(false)}
				onAssigned={onClose}
			/>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		fill: { flex: 1 },
		header: { paddingHorizontal: spacing.page },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	});
}
