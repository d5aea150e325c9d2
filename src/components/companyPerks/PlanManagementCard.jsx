import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";

import { describePlanPeople } from "../../utils/mealPlanMessages";
import AppText from "../ui/AppText";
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
				title={describePlanPeople(mealPlan)}
				trailing={
					<AppText variant="bodyStrong" color="accent">
						Add people
					</AppText>
				}
				onPress={() =>
					navigation.navigate("ChooseMembers", { purpose: "mealPlan", mealPlanId: mealPlan.id })
				}
			/>
			<SwitchRow
				icon="pause-circle-outline"
				title="Pause this plan"
				subtitle="It stops paying for orders."
				value={isPaused}
				onChange={onChange}
			/>
		</ListCard>
	);
}
