import { getMealPlanName } from "../../utils/mealPlanMessages";
import Badge from "../ui/Badge";

/**
 * @param {object} props
 * @param {string | null} props.mealPlanId
 * @param {import("../../services/api/schema").MealPlanResponse[]} [props.mealPlans]
 */
export default function MealPlanBadge({ mealPlanId, mealPlans }) {
	return (
		<Badge tone={mealPlanId ? "perk" : "neutral"} label={getMealPlanName(mealPlanId, mealPlans)} />
	);
}
