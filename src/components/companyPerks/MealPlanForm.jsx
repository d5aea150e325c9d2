import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { buildRequiredTextRules } from "../../constants/fieldRules";
import { useCostEstimator } from "../../hooks/useCostEstimator";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useSaveMealPlanMutation } from "../../hooks/useMealPlans";
import { showToast } from "../../stores/useToastStore";
import { formatPersonCount } from "../../utils/formatCount";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playSuccessHaptic } from "../../utils/haptics";
import {
	buildMealPlanFormValues,
	buildMealPlanRequest,
	getMealPlanChanges,
	MAX_PLAN_NAME_LENGTH,
} from "../../utils/mealPlanForm";
import DiscardDialog from "../modals/DiscardDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormPriceField from "../ui/FormPriceField";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import AllowedDaysField from "./AllowedDaysField";
import CostEstimateCard from "./CostEstimateCard";
import DeletePlanButton from "./DeletePlanButton";
import MealPlanPreview from "./MealPlanPreview";
import PlanManagementCard from "./PlanManagementCard";
import PlanPeriodField from "./PlanPeriodField";
import PlanRestaurantsField from "./PlanRestaurantsField";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {import("../../services/api/schema").MealPlanResponse} [props.mealPlan] Omit it to create one.
 * @param {(mealPlan: import("../../services/api/schema").MealPlanResponse) => void} props.onCreated
 */
export default function MealPlanForm({ company, mealPlan: currentPlan, onCreated }) {
	// Only the changes since the form opened are sent, so that another admin's edits are kept.
	const [initialPlan] = useState(currentPlan);
	// currentPlan becomes undefined when the plan is deleted while the form is open.
	const mealPlan = currentPlan ?? initialPlan;
	const saveMutation = useSaveMealPlanMutation(company.id, mealPlan?.id);
	const {
		control,
		handleSubmit,
		setValue,
		formState: { errors },
	} = useForm({ defaultValues: buildMealPlanFormValues(initialPlan) });
	const request = buildMealPlanRequest(useWatch({ control }));
	const changes = getMealPlanChanges(request, initialPlan);
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(
		Object.keys(changes).length > 0,
	);
	const planPersonCount = mealPlan ? mealPlan.memberCount + mealPlan.invitedCount : 0;
	const defaultMemberCount = planPersonCount || company.memberCount + company.invitationCount;
	const estimator = useCostEstimator(company.id, control, defaultMemberCount);

	function handleSaved(savedPlan) {
		playSuccessHaptic();
		if (mealPlan) {
			showToast({ tone: "success", title: "Plan saved" });
			goBackWithoutConfirmation();
		} else {
			onCreated(savedPlan);
		}
	}

	const submitForm = handleSubmit(() =>
		saveMutation.mutate(mealPlan ? changes : request, { onSuccess: handleSaved }),
	);

	const footer = (
		<>
			<FooterStatus
				fieldErrors={errors}
				saveError={saveMutation.error}
				estimate={estimator.estimate}
			/>
			<Button
				label={mealPlan ? "Save changes" : "Create plan"}
				requiresConnection
				isLoading={saveMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<Screen title={mealPlan ? "Edit plan" : "New plan"} footer={footer}>
			<MealPlanPreview mealPlan={request} />
			{mealPlan && <PlanManagementCard control={control} mealPlan={mealPlan} />}
			<FormTextField
				control={control}
				name="name"
				rules={buildRequiredTextRules("Give the plan a name")}
				label="Plan name"
				placeholder="Such as Weekday lunch"
				autoComplete="off"
				returnKeyType="done"
				maxLength={MAX_PLAN_NAME_LENGTH}
			/>
			<FormPriceField control={control} name="amountCents" label="Amount per person" />
			<PlanPeriodField control={control} />
			<AllowedDaysField control={control} />
			<SectionHeader title="Where it works" />
			<PlanRestaurantsField control={control} />
			<SectionHeader title="What it costs" />
			<CostEstimateCard
				estimator={estimator}
				onApplyAmount={(amountCents) =>
					setValue("amountCents", amountCents, { shouldValidate: true })
				}
			/>
			{mealPlan && !mealPlan.hasFundedOrder && (
				<DeletePlanButton
					companyId={company.id}
					mealPlan={mealPlan}
					onDeleted={goBackWithoutConfirmation}
				/>
			)}
			<DiscardDialog
				title={mealPlan ? "Discard your changes?" : "Discard this plan?"}
				message={mealPlan ? "The plan will stay as it was." : "It hasn't been created yet."}
				{...dialogProps}
			/>
		</Screen>
	);
}

// An invalid field and CostEstimateCard can both be scrolled out of view.
function FooterStatus({ fieldErrors, saveError, estimate }) {
	const formatPrice = useFormatPrice();
	const [fieldError] = Object.values(fieldErrors);

	if (fieldError) {
		return (
			<AppText variant="caption" color="danger" align="center">
				{`Not saved yet. ${fieldError.message}.`}
			</AppText>
		);
	}
	if (saveError) {
		return <Banner tone="danger" message={getErrorMessage(saveError)} />;
	}
	return estimate?.amountCents > 0 ? (
		<AppText
			variant="caption"
			color="textSecondary"
			align="center"
			numberOfLines={1}
			adjustsFontSizeToFit
		>
			{`At most ${formatPrice(estimate.maxMonthlyCents)} a month for ${formatPersonCount(estimate.memberCount)}`}
		</AppText>
	) : null;
}
