import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import MealPlanPreview from "./MealPlanPreview";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {import("../../services/api/schema").MealPlanResponse} props.mealPlan
 */
export default function PlanCreatedView({ company, mealPlan }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const canInvite = company.status === "approved";
	const shouldInviteFirst = canInvite && company.memberCount === 1;

	const footer = (
		<>
			{canInvite && (
				<Button
					icon="mail-outline"
					label="Invite people"
					variant={shouldInviteFirst ? "primary" : "secondary"}
					onPress={() => navigation.replace("InvitePeople", { mealPlanId: mealPlan.id })}
				/>
			)}
			<Button
				icon="people-outline"
				label="Assign to members"
				variant={shouldInviteFirst ? "secondary" : "primary"}
				onPress={() =>
					navigation.replace("ChooseMembers", { purpose: "mealPlan", mealPlanId: mealPlan.id })
				}
			/>
			<Button label="Later" variant="text" size="small" onPress={() => navigation.goBack()} />
		</>
	);

	return (
		<Screen footer={footer}>
			<View style={styles.content}>
				<MealPlanPreview mealPlan={mealPlan} style={styles.preview} />
				<AppText role="heading" variant="title" align="center">
					Your plan is ready
				</AppText>
				<AppText color="textSecondary" align="center">
					Now choose who gets it. It costs nothing until someone on it orders.
				</AppText>
			</View>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, padding: spacing.sm },
		preview: { marginBottom: spacing.xl, transform: [{ rotate: "-3deg" }] },
	});
}
