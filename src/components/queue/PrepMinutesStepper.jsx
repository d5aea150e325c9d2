import Stepper from "../ui/Stepper";

const MAX_PREP_MINUTES = 180;
const COARSE_STEP_MINUTES = 5;
const COARSE_STEP_THRESHOLD_MINUTES = 15;

/**
 * A Stepper with larger steps for long prep times. Other props go to Stepper.
 *
 * @param {object} props
 * @param {number} props.value
 * @param {(minutes: number) => void} props.onChange
 */
export default function PrepMinutesStepper({ value, onChange, ...stepperProps }) {
	function handleChange(minutes) {
		const step = minutes > COARSE_STEP_THRESHOLD_MINUTES ? COARSE_STEP_MINUTES : 1;
		const roundStepCount = minutes > value ? Math.ceil : Math.floor;
		onChange(roundStepCount(minutes / step) * step);
	}

	return (
		<Stepper
			label="prep time"
			unit="min"
			value={value}
			max={MAX_PREP_MINUTES}
			onChange={handleChange}
			{...stepperProps}
		/>
	);
}
