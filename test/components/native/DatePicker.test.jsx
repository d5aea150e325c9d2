import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import DatePicker from "../../../src/components/native/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's calendar receives. */
function openCalendar(props) {
	jest.clearAllMocks();
	render(<DatePicker label="Expires" valueText="" value="2027-03-14" {...props} />);
	fireEvent.press(screen.getByRole("button", { name: "Expires" }));
	const calendar = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
	return calendar.mock.lastCall[0];
}

test("DatePicker opens the calendar on local dates, with the whole of maxDate allowed", () => {
	const calendarProps = openCalendar({ minDate: "2027-03-01", maxDate: "2027-03-31" });

	expect(calendarProps).toMatchObject({
		value: new Date(2027, 2, 14),
		minimumDate: new Date(2027, 2, 1),
		maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
	});
});

test("DatePicker opens the calendar on minDate if it has no value", () => {
	const calendarProps = openCalendar({ value: null, minDate: "2027-03-01", onChange: jest.fn() });

	expect(calendarProps.value).toEqual(new Date(2027, 2, 1));
});

test("DatePicker reports the selection as a local calendar date", () => {
	const onChange = jest.fn();

	openCalendar({ onChange }).onValueChange({}, new Date(2027, 2, 20, 23, 30));

	expect(onChange).toHaveBeenCalledWith("2027-03-20");
});
