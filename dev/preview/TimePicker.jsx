import PickerInput from "./PickerInput";

/** @param {import("../../src/components/native/TimePicker").TimePickerProps} props */
export default function TimePicker({ label, value, onChange, children }) {
	return (
		<PickerInput type="time" label={label} value={value} onChange={onChange}>
			{children}
		</PickerInput>
	);
}
