import { useController } from "react-hook-form";

import WeekdayPicker from "../ui/WeekdayPicker";

const RULES = { required: "Choose at least one day" };

/** Edits the `allowedDays` field of MealPlanForm. */
export default function AllowedDaysField({ control }) {
	const {
		field: { value: allowedDays, onChange },
		fieldState,
	} = useController({ control, name: "allowedDays", rules: RULES });

	return (
		<WeekdayPicker
			label="Days it can be used"
			selectedDays={allowedDays}
			errorMessage={fieldState.error?.message}
			onChange={onChange}
		/>
	);
}
