import moment from "moment";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { CUTOFF_STEP_MINUTES, MAX_CUTOFF_MINUTES, MIN_CUTOFF_MINUTES } from "../../utils/runCutoff";
import { formatTime } from "../../utils/time";
import AppText from "../ui/AppText";
import PresetStepperCard from "../ui/PresetStepperCard";

const PRESETS = [
	{ value: 5, label: "5 min" },
	{ value: 15, label: "15 min" },
	{ value: 30, label: "30 min" },
	{ value: 60, label: "1 hr" },
];
const CLOCK_INTERVAL_MS = 5000;

/**
 * Edits the `cutoffMinutes` field of StartRunForm.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {string} [props.timeZone] Defaults to the device's.
 */
export default function RunCutoffField({ control, timeZone }) {
	const {
		field: { value: cutoffMinutes, onChange },
	} = useController({ control, name: "cutoffMinutes" });
	const cutoffAt = moment(useNow(CLOCK_INTERVAL_MS)).add(cutoffMinutes, "minutes").toDate();

	return (
		<PresetStepperCard
			label="cutoff"
			unit="min"
			min={MIN_CUTOFF_MINUTES}
			max={MAX_CUTOFF_MINUTES}
			step={CUTOFF_STEP_MINUTES}
			presets={PRESETS}
			presetsLabel="Common cutoffs"
			value={cutoffMinutes}
			onChange={onChange}
		>
			<View accessible>
				<AppText variant="overline" color="textSecondary">
					Orders close at
				</AppText>
				<AppText variant="code">{formatTime(cutoffAt, timeZone)}</AppText>
			</View>
		</PresetStepperCard>
	);
}
