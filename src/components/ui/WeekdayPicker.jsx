import { StyleSheet, View } from "react-native";

import { WEEKDAYS } from "../../constants/weekdays";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import { toggleValue } from "../../utils/toggleValue";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import FieldError from "./FieldError";
import FieldLabel from "./FieldLabel";

/**
 * A controlled row of seven checkboxes.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {number[]} props.selectedDays ISO weekdays.
 * @param {(selectedDays: number[]) => void} props.onChange Receives them in ascending order.
 * @param {string} [props.errorMessage]
 */
export default function WeekdayPicker({ label, selectedDays, onChange, errorMessage }) {
	const styles = useThemedStyles(createStyleSheet);

	function toggleDay(day) {
		playSelectionHaptic();
		onChange(toggleValue(selectedDays, day).sort());
	}

	function renderDay({ day, name }) {
		const isSelected = selectedDays.includes(day);
		return (
			<AppPressable
				key={day}
				role="checkbox"
				aria-label={name}
				aria-checked={isSelected}
				onPress={() => toggleDay(day)}
				style={styles.touchTarget}
			>
				<View style={[styles.day, isSelected && styles.selectedDay]}>
					<AppText variant="bodyStrong" color={isSelected ? "onPrimary" : "textSecondary"}>
						{name[0]}
					</AppText>
				</View>
			</AppPressable>
		);
	}

	return (
		<View style={styles.field}>
			<FieldLabel>{label}</FieldLabel>
			<View role="group" aria-label={label} style={styles.row}>
				{WEEKDAYS.map(renderDay)}
			</View>
			<FieldError message={errorMessage} />
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		field: { gap: spacing.sm },
		row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
		touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
		day: {
			flex: 1,
			alignItems: "center",
			justifyContent: "center",
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.pill,
			backgroundColor: colors.surfaceElevated,
		},
		selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
	});
}
