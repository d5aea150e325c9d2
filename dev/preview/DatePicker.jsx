import PickerInput from "./PickerInput";

/** @param {import("../../src/components/native/DatePicker").DatePickerProps} props */
export default function DatePicker({ label, value, minDate, maxDate, onChange, children }) {
	return (
		<PickerInput
			type="date"
			label={label}
			value={value ?? ""}
			min={minDate}
			max={maxDate}
			onChange={onChange}
		>
			{children}
		</PickerInput>
	);
}
