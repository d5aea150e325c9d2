import { useController } from "react-hook-form";

import { getCuisine } from "../../constants/cuisines";
import { buildRequiredTextRules } from "../../constants/fieldRules";
import { toggleValue } from "../../utils/toggleValue";
import CuisineGrid from "../discovery/CuisineGrid";
import FieldError from "../ui/FieldError";
import FieldLabel from "../ui/FieldLabel";
import FormTextField from "../ui/FormTextField";

const MAX_NAME_LENGTH = 80;
const MAX_CUISINE_COUNT = 5;

export default function IdentityFields({ control }) {
	const { field, fieldState } = useController({
		control,
		name: "cuisines",
		rules: { required: "Choose at least one cuisine" },
	});
	const selectedIds = field.value;

	return (
		<>
			<FormTextField
				control={control}
				name="name"
				rules={buildRequiredTextRules("Enter your restaurant's name")}
				label="Restaurant name"
				placeholder="As it says above the door"
				autoCapitalize="words"
				autoComplete="organization"
				autoCorrect={false}
				enterKeyHint="done"
				maxLength={MAX_NAME_LENGTH}
			/>
			<FieldLabel>
				{selectedIds.length > 0
					? `Cuisines: ${getCuisine(selectedIds[0]).label} is your main one`
					: `Up to ${MAX_CUISINE_COUNT} cuisines, your main one first`}
			</FieldLabel>
			<FieldError message={fieldState.error?.message} />
			<CuisineGrid
				selectedIds={selectedIds}
				maxSelectedCount={MAX_CUISINE_COUNT}
				onSelect={(cuisineId) => field.onChange(toggleValue(selectedIds, cuisineId))}
			/>
		</>
	);
}
