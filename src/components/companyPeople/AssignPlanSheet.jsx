import { useAssignMealPlanMutation } from "../../hooks/useCompanyMembers";
import { showToast } from "../../stores/useToastStore";
import { describeSelectedMembers, getSelectedUserIds } from "../../utils/companyMembers";
import { getErrorMessage } from "../../utils/getErrorMessage";
import MealPlanSheet from "./MealPlanSheet";

/**
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {import("../../utils/companyMembers").SelectedMembers} props.members
 * @param {string | null} [props.initialMealPlanId]
 * @param {() => void} props.onClose
 * @param {() => void} [props.onAssigned] Called after the exit animation.
 */
export default function AssignPlanSheet({
	isVisible,
	company,
	members,
	initialMealPlanId,
	onClose,
	onAssigned,
}) {
	const assignMutation = useAssignMealPlanMutation(company.id);
	const membersLabel = describeSelectedMembers(members, company);

	function handleSuccess() {
		onClose();
		showToast({ tone: "success", title: `Plan saved for ${membersLabel}` });
	}

	function handleHidden() {
		if (assignMutation.isSuccess) {
			onAssigned?.();
		}
		assignMutation.reset();
	}

	return (
		<MealPlanSheet
			isVisible={isVisible}
			companyId={company.id}
			title={`Plan for ${membersLabel}`}
			message="It starts straight away, and replaces any plan they're on."
			confirmLabel="Save plan"
			initialMealPlanId={initialMealPlanId}
			isLoading={assignMutation.isPending}
			errorMessage={assignMutation.error && getErrorMessage(assignMutation.error)}
			onConfirm={(mealPlanId) =>
				assignMutation.mutate(
					{ userIds: getSelectedUserIds(members), mealPlanId },
					{ onSuccess: handleSuccess },
				)
			}
			onClose={onClose}
			onHidden={handleHidden}
		/>
	);
}
