import {
	useCreateDraftRestaurantMutation,
	useUpdateRestaurantMutation,
} from "../../hooks/useMerchantRestaurants";
import { buildRestaurantRequest } from "../../utils/restaurantForm";
import WizardLayout from "./WizardLayout";

/** A wizard step that edits a form section. Until the draft exists, values stay on the device. */
export default function FormStep({ progress, form, restaurant, onNext }) {
	const { section, draftFieldNames } = progress.step;
	const createMutation = useCreateDraftRestaurantMutation();
	const updateMutation = useUpdateRestaurantMutation(restaurant?.id);

	function saveStep(values) {
		if (restaurant) {
			updateMutation.mutate(buildRestaurantRequest(values, section.fieldNames), {
				onSuccess: onNext,
			});
		} else if (draftFieldNames) {
			createMutation.mutate(buildRestaurantRequest(values, draftFieldNames), { onSuccess: onNext });
		} else {
			onNext();
		}
	}

	return (
		<WizardLayout
			progress={progress}
			error={restaurant ? updateMutation.error : createMutation.error}
			buttonProps={{
				isLoading: createMutation.isPending || updateMutation.isPending,
				requiresConnection: Boolean(restaurant || draftFieldNames),
				onPress: form.handleSubmit(saveStep),
			}}
		>
			<section.Fields control={form.control} />
		</WizardLayout>
	);
}
