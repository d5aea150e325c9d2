import { useForm } from "react-hook-form";

import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { useUpdateRestaurantMutation } from "../../../hooks/useMerchantRestaurants";
import { showToast } from "../../../stores/useToastStore";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { playSuccessHaptic } from "../../../utils/haptics";
import { buildRestaurantFormValues, buildRestaurantRequest } from "../../../utils/restaurantForm";
import { FORM_SECTIONS } from "../../merchantSetup/formSections";
import DiscardDialog from "../../modals/DiscardDialog";
import StaffGuard from "../../staff/StaffGuard";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import FormSkeleton from "../../ui/FormSkeleton";
import Screen from "../../ui/Screen";

/** Route params: `sectionId`, a key of FORM_SECTIONS. */
export default function EditRestaurantScreen({ route }) {
	const section = FORM_SECTIONS[route.params.sectionId];

	return (
		<StaffGuard isOwnerRequired title={section.label} skeleton={<FormSkeleton />}>
			{(restaurant) => (
				<SectionForm key={restaurant.id} restaurant={restaurant} section={section} />
			)}
		</StaffGuard>
	);
}

function SectionForm({ restaurant, section: { label, fieldNames, Fields } }) {
	const updateMutation = useUpdateRestaurantMutation(restaurant.id);
	const { control, handleSubmit, formState } = useForm({
		defaultValues: buildRestaurantFormValues(restaurant),
	});
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(formState.isDirty);

	function handleSaved() {
		playSuccessHaptic();
		showToast({ tone: "success", title: "Changes saved" });
		goBackWithoutConfirmation();
	}

	const submitForm = handleSubmit((values) =>
		updateMutation.mutate(buildRestaurantRequest(values, fieldNames), { onSuccess: handleSaved }),
	);

	const footer = (
		<>
			{updateMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(updateMutation.error)} />
			)}
			<Button
				label="Save changes"
				requiresConnection
				isLoading={updateMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<Screen title={label} footer={footer}>
			<Fields control={control} />
			<DiscardDialog message="Your restaurant will stay as it was." {...dialogProps} />
		</Screen>
	);
}
