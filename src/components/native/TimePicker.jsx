import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";

// The picker takes a Date, whose day is irrelevant.
const REFERENCE_DATE = "2001-01-15";

/**
 * @typedef {object} TimePickerProps
 * @property {string} label The accessible name.
 * @property {string} valueText The accessible value.
 * @property {string} value "HH:MM".
 * @property {(time: string) => void} onChange
 * @property {import("react").ReactNode} children Opens the picker when pressed. iOS renders the
 *   system's own button instead.
 */

/**
 * Opens the system's time picker: a dialog on Android, and a popover on iOS.
 * @param {TimePickerProps} props
 */
export default function TimePicker({ label, valueText, value, onChange, children }) {
	const { colors, isDark } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const pickerProps = {
		mode: "time",
		// In a local zone, Hermes applies the current offset and the picker that of REFERENCE_DATE.
		timeZoneName: "UTC",
		value: moment.utc(`${REFERENCE_DATE}T${value}`).toDate(),
		onValueChange: (_, date) => onChange(moment.utc(date).format("HH:mm")),
	};

	function openDialog() {
		Keyboard.dismiss();
		DateTimePickerAndroid.open(pickerProps);
	}

	if (Platform.OS === "android") {
		return (
			<AppPressable
				aria-label={label}
				accessibilityValue={{ text: valueText }}
				onPress={openDialog}
			>
				{children}
			</AppPressable>
		);
	}
	return (
		<DateTimePicker
			{...pickerProps}
			accessibilityLabel={label}
			display="compact"
			accentColor={colors.accent}
			themeVariant={isDark ? "dark" : "light"}
			style={styles.button}
		/>
	);
}

function createStyleSheet({ sizes }) {
	return StyleSheet.create({
		button: { alignSelf: "flex-start", minHeight: sizes.touchTarget },
	});
}
