import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";

import { describePlanPeople } from "../../utils/mealPlanMessages";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SwitchRow from "../ui/SwitchRow";

/**
 * Adds members to an existing plan, and edits the `isPaused` field of MealPlanForm.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {import("../../services/api/schema").MealPlanResponse} props.mealPlan
 */
export default function PlanManagementCard({ control, mealPlan }) {
	const navigation = useNavigation();
	const {
		field: { value: isPaused, onChange },
	} = useController({ control, name: "isPaused" });

	return (
		<ListCard>
			<ListRow
				icon="people-outline"
				title="Add people"
				subtitle={describePlanPeople(mealPlan)}
				onPress={() =>
					navigation.navigate("ChooseMembers", { purpose: "mealPlan", mealPlanId: mealPlan.id })
				}
			/>
			<SwitchRow
				icon="pause-circle-outline"
				title="Pause this plan"
				subtitle="People stay on it, but it pays for nothing."
				value={isPaused}
				onChange={onChange}
			/>
		</ListCard>
	);
}
