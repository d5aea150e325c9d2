import { describePlanSchedule } from "../../utils/mealPlanMessages";
import PerkCard from "../perks/PerkCard";
import { UNAVAILABLE_BADGES } from "../perks/unavailableBadges";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MealPlanCreate} props.mealPlan From a form, its name
 *   can be empty, and its amount null or NaN.
 */
export default function MealPlanPreview({ mealPlan, style }) {
	return (
		<PerkCard
			title={mealPlan.name || "Your plan"}
			amountCents={mealPlan.amountCents || 0}
			caption={describePlanSchedule(mealPlan)}
			badge={mealPlan.isPaused ? UNAVAILABLE_BADGES.paused : undefined}
			isInactive={mealPlan.isPaused}
			style={style}
		/>
	);
}
