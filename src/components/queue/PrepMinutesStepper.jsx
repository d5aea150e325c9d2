import Stepper from "../ui/Stepper";

const MAX_PREP_MINUTES = 180;
const COARSE_STEP_MINUTES = 5;
const COARSE_STEP_THRESHOLD_MINUTES = 15;

/**
 * A Stepper with larger steps for long prep times. Other props go to Stepper.
 *
 * @param {object} props
 * @param {number} props.value
 */
export default function PrepMinutesStepper({ value, ...stepperProps }) {
	return (
		<Stepper
			label="prep time"
			unit="min"
			value={value}
			max={MAX_PREP_MINUTES}
			step={value < COARSE_STEP_THRESHOLD_MINUTES ? 1 : COARSE_STEP_MINUTES}
			{...stepperProps}
		/>
	);
}
