import {
	describeInactiveCompany,
	describePlanStatus,
	getTimeZoneNote,
} from "../../utils/perkMessages";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import MealPlanBalanceCard from "./MealPlanBalanceCard";

/**
 * The member's plan and its status, or their membership if they have no plan.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").PerksResponse} props.perks
 * @param {number} props.now
 */
export default function MealPlanSection({ perks, now }) {
	const { company, mealPlan } = perks;

	if (!mealPlan) {
		return (
			<ListCard>
				<ListRow
					leading={<Illustration name="office-building" size={48} />}
					title={`You're with ${company.name}`}
					subtitle={
						company.status === "approved"
							? "You're not on a meal plan yet. When an admin puts you on one, it shows up here."
							: describeInactiveCompany(company.name)
					}
				/>
			</ListCard>
		);
	}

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
