import moment from "moment";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import FieldError from "./FieldError";
import FieldLabel from "./FieldLabel";
import Icon from "./Icon";

/** @import { CalendarDate } from "../../utils/calendarDates" */

/**
 * A controlled date input. It needs the full width, because the iOS calendar opens under it.
 *
 * @param {object} props
 * @param {string} props.label Shown above the input, and its accessible name.
 * @param {CalendarDate | null} props.value
 * @param {(date: CalendarDate) => void} props.onChange
 * @param {CalendarDate} [props.minDate]
 * @param {CalendarDate} [props.maxDate]
 * @param {string} [props.errorMessage]
 */
export default function DateField({ label, value, onChange, minDate, maxDate, errorMessage }) {
	const { DatePicker } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const valueText = value ? moment(value).format("ddd, MMM D, YYYY") : "Choose a date";

	return (
		<View style={styles.field}>
			<FieldLabel aria-hidden>{label}</FieldLabel>
			<DatePicker
				label={label}
				valueText={valueText}
				value={value}
				minDate={minDate}
				maxDate={maxDate}
				onChange={onChange}
			>
				<View style={[styles.frame, Boolean(errorMessage) && styles.invalid]}>
					<Icon name="calendar-outline" color="textSecondary" />
					<AppText color={value ? "text" : "textSecondary"} style={styles.value}>
						{valueText}
					</AppText>
					<Icon name="chevron-down" size={18} color="textSecondary" />
				</View>
			</DatePicker>
			<FieldError message={errorMessage} />
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		field: { gap: spacing.sm },
		frame: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: sizes.control,
			paddingHorizontal: spacing.lg,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${tones.danger.tint}` },
		value: { flex: 1 },
	});
}
