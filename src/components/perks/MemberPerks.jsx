import { useNow } from "../../hooks/useNow";
import { getCalendarDate } from "../../utils/calendarDates";
import { MINUTE_MS } from "../../utils/time";
import CreditBalanceCard from "./CreditBalanceCard";
import CreditSection from "./CreditSection";
import EligibleRestaurantSection from "./EligibleRestaurantSection";
import IncentiveSection from "./IncentiveSection";
import LeaveCompanyAction from "./LeaveCompanyAction";
import MealPlanSection from "./MealPlanSection";
import NoMealPlanView from "./NoMealPlanView";

/**
 * The content of Perks for a member of a company.
 *
 * @param {{perks: import("../../services/api/schema").PerksResponse}} props
 */
export default function MemberPerks({ perks }) {
	const now = useNow(MINUTE_MS);
	const { company, mealPlan, credits, incentives } = perks;
	const today = getCalendarDate(now, company.timeZone);
	const hasFunding = company.status === "approved" && (mealPlan !== null || credits.length > 0);

	function renderBalances() {
		if (hasFunding && !mealPlan) {
			return credits.map((credit) => (
				<CreditBalanceCard
					key={credit.id}
					companyName={company.name}
					credit={credit}
					today={today}
				/>
			));
		}
		return (
			<>
				{mealPlan ? (
					<MealPlanSection perks={perks} now={now} />
				) : (
					<NoMealPlanView company={company} />
				)}
				{credits.length > 0 && (
					<CreditSection credits={credits} today={today} isUsable={hasFunding} />
				)}
			</>
		);
	}

	return (
		<>
			{renderBalances()}
			{hasFunding && incentives.length > 0 && (
				<IncentiveSection incentives={incentives} today={today} />
			)}
			{hasFunding && <EligibleRestaurantSection mealPlan={mealPlan} />}
			<LeaveCompanyAction company={company} />
		</>
	);
}
