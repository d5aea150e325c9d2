import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";

/** @param {import("../../src/components/native/DatePicker").DatePickerProps} props */
export function FakeDatePicker({ label, valueText, ...pickerProps }) {
	return (
		<View accessible role="button" aria-label={label} aria-valuetext={valueText} {...pickerProps} />
	);
}

/** Chooses `date` in the DateField named `label`. Throws if the calendar would not offer `date`. */
export async function pickDate(label, date) {
	const picker = await screen.findByRole("button", { name: label });
	const { minDate, maxDate } = picker.props;
	if (date < minDate || date > maxDate) {
		throw new Error(`date=${date} is outside minDate=${minDate} and maxDate=${maxDate}`);
	}
	fireEvent(picker, "change", date);
}

/** Chooses `time` ("HH:MM") in the TimeField named `label`. */
export async function pickTime(label, time) {
	fireEvent(await screen.findByRole("button", { name: label }), "change", time);
}
