import { useController } from "react-hook-form";

import AppText from "../ui/AppText";
import SegmentedControl from "../ui/SegmentedControl";

const PERIOD_OPTIONS = [
	{ value: "day", label: "A day", resetLabel: "at midnight" },
	{ value: "week", label: "A week", resetLabel: "every Monday" },
	{ value: "month", label: "A month", resetLabel: "on the 1st" },
];

/** Edits the `period` field of MealPlanForm. */
export default function PlanPeriodField({ control }) {
	const {
		field: { value: period, onChange },
	} = useController({ control, name: "period" });
	const { resetLabel } = PERIOD_OPTIONS.find(({ value }) => value === period);

	return (
		<>
			<SegmentedControl
				label="Period"
				options={PERIOD_OPTIONS}
				value={period}
				onChange={onChange}
			/>
			<AppText variant="caption" color="textSecondary">
				{`Resets ${resetLabel}. What's left doesn't roll over.`}
			</AppText>
		</>
	);
}
