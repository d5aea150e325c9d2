import { StyleSheet } from "react-native";

import Badge from "../ui/Badge";

/**
 * @param {object} props
 * @param {string | null} props.mealPlanId
 * @param {import("../../services/api/schema").MealPlanResponse[]} [props.mealPlans] Undefined until loaded.
 */
export default function MealPlanBadge({ mealPlanId, mealPlans }) {
	if (mealPlanId === null) {
		return <Badge label="No plan" />;
	}
	const mealPlan = mealPlans?.find(({ id }) => id === mealPlanId);
	return <Badge tone="perk" label={mealPlan?.name ?? "On a plan"} style={styles.badge} />;
}

const styles = StyleSheet.create({
	badge: { maxWidth: "38%" },
});
