import { useController } from "react-hook-form";

import { validateTaxRate } from "../../utils/restaurantForm";
import AppText from "../ui/AppText";
import FormTextField from "../ui/FormTextField";
import PresetStepperCard from "../ui/PresetStepperCard";

const MAX_PREP_MINUTES = 180;
const PREP_PRESETS = [5, 10, 15, 20, 30].map((value) => ({ value, label: `${value}` }));
const MAX_TAX_TEXT_LENGTH = 10;
const MAX_INSTRUCTIONS_LENGTH = 200;

export default function OrderingFields({ control }) {
	const { field: prepField } = useController({ control, name: "prepMinutesDefault" });

	return (
		<>
			<FormTextField
				control={control}
				name="taxRatePercent"
				rules={{ validate: validateTaxRate }}
				label="Sales tax rate"
				suffix="%"
				placeholder="Such as 8.625"
				hint="Enter 0 if your prices include tax."
				inputMode="decimal"
				autoComplete="off"
				maxLength={MAX_TAX_TEXT_LENGTH}
			/>
			<PresetStepperCard
				label="prep time"
				unit="min"
				max={MAX_PREP_MINUTES}
				presets={PREP_PRESETS}
				presetsLabel="Common prep times, in minutes"
				value={prepField.value}
				onChange={prepField.onChange}
			>
				<AppText variant="bodyStrong">Prep time</AppText>
			</PresetStepperCard>
			<FormTextField
				control={control}
				name="pickupInstructions"
				label="Pickup instructions (optional)"
				placeholder="Such as: skip the line and come to the end of the counter"
				hint="Customers see this when their order is ready."
				multiline
				hasCounter
				maxLength={MAX_INSTRUCTIONS_LENGTH}
			/>
		</>
	);
}
