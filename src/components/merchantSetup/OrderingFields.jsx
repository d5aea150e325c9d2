import { useController } from "react-hook-form";

import { validateTaxRate } from "../../utils/restaurantForm";
import FormTextField from "../ui/FormTextField";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Stepper from "../ui/Stepper";

const MAX_PREP_MINUTES = 180;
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
				label="Sales tax (%)"
				placeholder="Such as 8.625"
				hint="Added at checkout. Enter 0 if your prices include tax."
				inputMode="decimal"
				autoComplete="off"
				maxLength={MAX_TAX_TEXT_LENGTH}
			/>
			<ListCard>
				<ListRow
					title="Usual prep time"
					subtitle="You can adjust each order."
					trailing={
						<Stepper
							label="prep time"
							unit="min"
							max={MAX_PREP_MINUTES}
							value={prepField.value}
							onChange={prepField.onChange}
						/>
					}
				/>
			</ListCard>
			<FormTextField
				control={control}
				name="pickupInstructions"
				label="Pickup instructions (optional)"
				placeholder="Such as: skip the line and come to the end of the counter"
				multiline
				hasCounter
				maxLength={MAX_INSTRUCTIONS_LENGTH}
			/>
		</>
	);
}
