import { describePlanStatus, getTimeZoneNote } from "../../utils/perkMessages";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import MealPlanBalanceCard from "./MealPlanBalanceCard";

/**
 * The member's plan and its status.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").PerksResponse} props.perks With a `mealPlan`.
 * @param {number} props.now
 */
export default function MealPlanSection({ perks, now }) {
	const { company, mealPlan } = perks;
	const status = [describePlanStatus(perks, now), getTimeZoneNote(company.timeZone, now)]
		.filter(Boolean)
		.join(" ");
	return (
		<>
			<MealPlanBalanceCard companyName={company.name} mealPlan={mealPlan} />
			{mealPlan.unavailableReason ? (
				<Banner tone="perk" icon="information-circle" message={status} />
			) : (
				<AppText variant="caption" color="textSecondary">
					{status}
				</AppText>
			)}
		</>
	);
}
