import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { CALENDAR_DATE_FORMAT } from "../../utils/calendarDates";
import AppPressable from "../ui/AppPressable";

/** @import { CalendarDate } from "../../utils/calendarDates" */

/**
 * @typedef {object} DatePickerProps
 * @property {string} label The accessible name.
 * @property {string} valueText The accessible value.
 * @property {CalendarDate | null} value
 * @property {CalendarDate} [minDate]
 * @property {CalendarDate} [maxDate]
 * @property {(date: CalendarDate) => void} onChange
 * @property {import("react").ReactNode} children Opens the calendar when pressed.
 */

/**
 * Opens the system's calendar: a dialog on Android, and inline on iOS, where it can be inside a
 * modal.
 * @param {DatePickerProps} props
 */
export default function DatePicker({
	label,
	valueText,
	value,
	minDate,
	maxDate,
	onChange,
	children,
}) {
	const { colors, isDark } = useAppTheme();
	const [isExpanded, setIsExpanded] = useState(false);
	const selectedDate = value || minDate || maxDate || moment().format(CALENDAR_DATE_FORMAT);
	// The picker works in the phone's zone, and so do moment's parsing and formatting.
	const pickerProps = {
		mode: "date",
		value: moment(selectedDate).toDate(),
		minimumDate: minDate ? moment(minDate).toDate() : undefined,
		maximumDate: maxDate ? moment(maxDate).endOf("day").toDate() : undefined,
		onValueChange: (_, date) => onChange(moment(date).format(CALENDAR_DATE_FORMAT)),
	};

	function handlePress() {
		Keyboard.dismiss();
		if (Platform.OS === "android") {
			DateTimePickerAndroid.open(pickerProps);
			return;
		}
		// The inline calendar always has a selected day, and emits no event for a press on that day.
		if (!value) {
			onChange(selectedDate);
		}
		setIsExpanded(!isExpanded);
	}

	return (
		<>
			<AppPressable
				aria-label={label}
				accessibilityValue={{ text: valueText }}
				onPress={handlePress}
			>
				{children}
			</AppPressable>
			{isExpanded && (
				<DateTimePicker
					{...pickerProps}
					display="inline"
					accentColor={colors.accent}
					themeVariant={isDark ? "dark" : "light"}
					style={styles.calendar}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	calendar: { alignSelf: "center" },
});
