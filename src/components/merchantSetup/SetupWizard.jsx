import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useAccountQuery } from "../../hooks/useAccount";
import { findSetupProgress, setSetupProgress } from "../../stores/useSetupProgressStore";
import { buildRestaurantFormValues } from "../../utils/restaurantForm";
import { DRAFT_RESUME_STEP_INDEX, WIZARD_STEPS } from "./wizardSteps";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} [props.restaurant] The draft, once it exists.
 */
export default function SetupWizard({ restaurant }) {
	const navigation = useNavigation();
	const userId = useAccountQuery().data.id;
	const restaurantId = restaurant?.id;
	const [initialProgress] = useState(
		() => findSetupProgress(userId, restaurantId) ?? createProgress(restaurant),
	);
	const [stepIndex, setStepIndex] = useState(initialProgress.stepIndex);
	// One form spans all steps. handleSubmit validates only the fields that are mounted.
	const form = useForm({ defaultValues: initialProgress.values });
	const values = useWatch({ control: form.control });
	const step = WIZARD_STEPS[stepIndex];

	useEffect(() => {
		setSetupProgress({ userId, restaurantId, stepIndex, values });
	}, [userId, restaurantId, stepIndex, values]);

	// The header's and Android's back buttons dispatch GO_BACK. Any other action leaves the wizard.
	usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
		if (action.type === "GO_BACK") {
			setStepIndex(stepIndex - 1);
		} else {
			navigation.dispatch(action);
		}
	});

	return (
		<step.Component
			key={stepIndex}
			progress={{ step, stepIndex, stepCount: WIZARD_STEPS.length }}
			form={form}
			restaurant={restaurant}
			onNext={() => setStepIndex(stepIndex + 1)}
		/>
	);
}

function createProgress(restaurant) {
	return {
		stepIndex: restaurant ? DRAFT_RESUME_STEP_INDEX : 0,
		values: buildRestaurantFormValues(restaurant),
	};
}
