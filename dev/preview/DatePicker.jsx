import { View } from "react-native";

const INPUT_STYLE = {
	position: "absolute",
	inset: 0,
	opacity: 0,
	cursor: "pointer",
	width: "100%",
};

/**
 * Covers `children` with a transparent date input, which opens the browser's calendar.
 * @param {import("../../src/services/adapters/DatePicker").DatePickerProps} props
 */
export default function DatePicker({ label, value, minDate, maxDate, onChange, children }) {
	// The phone's calendar can't produce an empty or out-of-range date.
	function handleChange({ target }) {
		if (target.validity.valid) {
			onChange(target.value);
		}
	}

	return (
		<View>
			{children}
			<input
				required
				type="date"
				aria-label={label}
				value={value ?? ""}
				min={minDate}
				max={maxDate}
				onChange={handleChange}
				onClick={({ target }) => target.showPicker()}
				style={INPUT_STYLE}
			/>
		</View>
	);
}
