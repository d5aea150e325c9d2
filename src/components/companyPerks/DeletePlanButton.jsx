import { useDeleteMealPlanMutation } from "../../hooks/useMealPlans";
import { getDeletePlanMessage } from "../../utils/mealPlanMessages";
import DeleteButton from "../modals/DeleteButton";

/**
 * @param {object} props
 * @param {string} props.companyId
 * @param {import("../../services/api/schema").MealPlanResponse} props.mealPlan
 * @param {() => void} props.onDeleted
 */
export default function DeletePlanButton({ companyId, mealPlan, onDeleted }) {
	const deleteMutation = useDeleteMealPlanMutation(companyId);

	return (
		<DeleteButton
			label="Delete this plan"
			title={`Delete ${mealPlan.name}?`}
			message={getDeletePlanMessage(mealPlan)}
			cancelLabel="Keep it"
			mutation={deleteMutation}
			variables={mealPlan.id}
			successTitle="Plan deleted"
			onSuccess={onDeleted}
		/>
	);
}
