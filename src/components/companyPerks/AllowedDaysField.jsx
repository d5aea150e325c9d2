import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { WEEKDAYS } from "../../constants/weekdays";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import FieldError from "../ui/FieldError";
import WeekdayMarker from "./WeekdayMarker";

const RULES = { required: "Choose at least one day" };

/** Edits the `allowedDays` field of MealPlanForm. */
export default function AllowedDaysField({ control }) {
	const styles = useThemedStyles(createStyleSheet);
	const {
		field: { value: allowedDays, onChange },
		fieldState,
	} = useController({ control, name: "allowedDays", rules: RULES });

	function toggleDay(day) {
		playSelectionHaptic();
		const otherDays = allowedDays.filter((allowedDay) => allowedDay !== day);
		onChange(allowedDays.includes(day) ? otherDays : [...otherDays, day].sort());
	}

	return (
		<View style={styles.field}>
			<AppText variant="captionStrong" color="textSecondary">
				Days it can be used
			</AppText>
			<View style={styles.row}>
				{WEEKDAYS.map(({ day, name }) => (
					<AppPressable
						key={day}
						role="checkbox"
						aria-label={name}
						aria-checked={allowedDays.includes(day)}
						onPress={() => toggleDay(day)}
						style={styles.touchTarget}
					>
						<WeekdayMarker name={name} size={40} isSelected={allowedDays.includes(day)} />
					</AppPressable>
				))}
			</View>
			<FieldError message={fieldState.error?.message} />
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		field: { gap: spacing.sm },
		row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
		touchTarget: {
			alignItems: "center",
			justifyContent: "center",
			width: sizes.touchTarget,
			height: sizes.touchTarget,
		},
	});
}
