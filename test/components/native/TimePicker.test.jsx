import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import TimePicker from "../../../src/components/native/TimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's picker receives. */
function openPicker(onChange) {
	render(<TimePicker label="Opens" valueText="" value="02:30" onChange={onChange} />);
	if (Platform.OS === "ios") {
		return DateTimePicker.mock.lastCall[0];
	}
	fireEvent.press(screen.getByRole("button", { name: "Opens" }));
	return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("TimePicker opens on value as a UTC time", () => {
	expect(openPicker()).toMatchObject({
		value: new Date("2001-01-15T02:30:00Z"),
		timeZoneName: "UTC",
	});
});

test("TimePicker reports the chosen time as HH:MM", () => {
	const onChange = jest.fn();

	openPicker(onChange).onValueChange({}, new Date("2001-01-15T21:05:00Z"));

	expect(onChange).toHaveBeenCalledWith("21:05");
});
