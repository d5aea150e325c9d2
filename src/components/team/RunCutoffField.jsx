import moment from "moment";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { CUTOFF_STEP_MINUTES, MAX_CUTOFF_MINUTES, MIN_CUTOFF_MINUTES } from "../../utils/runCutoff";
import { formatTime } from "../../utils/time";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Stepper from "../ui/Stepper";

const PRESETS = [
	{ minutes: 5, label: "5 min" },
	{ minutes: 15, label: "15 min" },
	{ minutes: 30, label: "30 min" },
	{ minutes: 60, label: "1 hr" },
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
	const styles = useThemedStyles(createStyleSheet);
	const {
		field: { value: cutoffMinutes, onChange },
	} = useController({ control, name: "cutoffMinutes" });
	const cutoffAt = moment(useNow(CLOCK_INTERVAL_MS)).add(cutoffMinutes, "minutes").toDate();

	return (
		<Card style={styles.card}>
			<View style={styles.row}>
				<View accessible>
					<AppText variant="overline" color="textSecondary">
						Orders close at
					</AppText>
					<AppText variant="code">{formatTime(cutoffAt, timeZone)}</AppText>
				</View>
				<Stepper
					label="cutoff"
					unit="min"
					min={MIN_CUTOFF_MINUTES}
					max={MAX_CUTOFF_MINUTES}
					step={CUTOFF_STEP_MINUTES}
					value={cutoffMinutes}
					onChange={onChange}
				/>
			</View>
			<View role="radiogroup" aria-label="Common cutoffs" style={styles.row}>
				{PRESETS.map(({ minutes, label }) => (
					<Chip
						key={minutes}
						role="radio"
						label={label}
						isSelected={minutes === cutoffMinutes}
						onPress={() => onChange(minutes)}
					/>
				))}
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm, paddingBottom: spacing.md },
		row: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "space-between",
		},
	});
}
