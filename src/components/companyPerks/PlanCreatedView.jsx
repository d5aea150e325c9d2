import { useNavigation } from "@react-navigation/native";

import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {import("../../services/api/schema").MealPlanResponse} props.mealPlan
 */
export default function PlanCreatedView({ company, mealPlan }) {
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
					navigation.popTo("CompanyPortal", { tab: "people", peopleSection: "selection" })
				}
			/>
			<Button label="Later" variant="text" size="small" onPress={() => navigation.goBack()} />
		</>
	);

	return (
		<Screen footer={footer}>
			<EmptyStateView
				illustration="party-popper"
				title={`${mealPlan.name} is ready`}
				message="Now choose who gets it. It costs nothing until someone on it orders."
			/>
		</Screen>
	);
}
