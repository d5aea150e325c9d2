import { useController } from "react-hook-form";

import { CUISINES } from "../../constants/cuisines";
import ChipMultiSelect from "../ui/ChipMultiSelect";
import FormTextField from "../ui/FormTextField";

const MAX_NAME_LENGTH = 80;
const MAX_CUISINE_COUNT = 5;

export default function IdentityFields({ control }) {
	const { field, fieldState } = useController({
		control,
		name: "cuisines",
		rules: { required: "Choose at least one cuisine" },
	});

	return (
		<>
			<FormTextField
				control={control}
				name="name"
				rules={{ validate: (name) => name.trim() !== "" || "Enter your restaurant's name" }}
				label="Restaurant name"
				placeholder="As it says above the door"
				autoCapitalize="words"
				autoComplete="organization"
				autoCorrect={false}
				enterKeyHint="done"
				maxLength={MAX_NAME_LENGTH}
			/>
			<ChipMultiSelect
				label={`Cuisines: up to ${MAX_CUISINE_COUNT}, your main one first`}
				options={CUISINES}
				selectedIds={field.value}
				onChange={field.onChange}
				maxCount={MAX_CUISINE_COUNT}
				errorMessage={fieldState.error?.message}
			/>
		</>
	);
}
