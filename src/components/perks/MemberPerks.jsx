import { useNow } from "../../hooks/useNow";
import CreditSection from "./CreditSection";
import EligibleRestaurantSection from "./EligibleRestaurantSection";
import IncentiveSection from "./IncentiveSection";
import LeaveCompanyAction from "./LeaveCompanyAction";
import MealPlanSection from "./MealPlanSection";

const CLOCK_INTERVAL_MS = 60_000;

/**
 * The content of Perks for a member of a company.
 *
 * @param {{perks: import("../../services/api/schema").PerksResponse}} props
 */
export default function MemberPerks({ perks }) {
	const now = useNow(CLOCK_INTERVAL_MS);
	const { company, mealPlan, credits, incentives } = perks;
	const hasFunding = company.status === "approved" && (mealPlan !== null || credits.length > 0);

	return (
		<>
			<MealPlanSection perks={perks} now={now} />
			{credits.length > 0 && (
				<CreditSection credits={credits} timeZone={company.timeZone} now={now} />
			)}
			{hasFunding && incentives.length > 0 && (
				<IncentiveSection incentives={incentives} timeZone={company.timeZone} now={now} />
			)}
			{hasFunding && <EligibleRestaurantSection mealPlan={mealPlan} />}
			<LeaveCompanyAction company={company} />
		</>
	);
}
