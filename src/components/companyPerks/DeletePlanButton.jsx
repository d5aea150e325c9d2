import { useState } from "react";

import { useDeleteMealPlanMutation } from "../../hooks/useMealPlans";
import { getDeletePlanMessage } from "../../utils/mealPlanMessages";
import MutationDialog from "../modals/MutationDialog";
import Button from "../ui/Button";

/**
 * @param {object} props
 * @param {string} props.companyId
 * @param {import("../../services/api/schema").MealPlanResponse} props.mealPlan
 * @param {() => void} props.onDeleted
 */
export default function DeletePlanButton({ companyId, mealPlan, onDeleted }) {
	const deleteMutation = useDeleteMealPlanMutation(companyId);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	return (
		<>
			<Button
				label="Delete this plan"
				icon="trash-outline"
				variant="dangerText"
				requiresConnection
				onPress={() => setIsDialogVisible(true)}
			/>
			<MutationDialog
				isVisible={isDialogVisible}
				isDestructive
				title={`Delete ${mealPlan.name}?`}
				message={getDeletePlanMessage(mealPlan)}
				confirmLabel="Delete"
				cancelLabel="Keep it"
				mutation={deleteMutation}
				variables={mealPlan.id}
				successTitle="Plan deleted"
				onSuccess={onDeleted}
				onClose={() => setIsDialogVisible(false)}
			/>
		</>
	);
}
