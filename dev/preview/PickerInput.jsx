import { View } from "react-native";

const INPUT_STYLE = {
	position: "absolute",
	inset: 0,
	opacity: 0,
	cursor: "pointer",
	width: "100%",
};

/** Covers `children` with a transparent input, which opens the browser's picker for its `type`. */
export default function PickerInput({ label, onChange, children, ...inputProps }) {
	// The phone's pickers can't produce an empty or out-of-range value.
	function handleChange({ target }) {
		if (target.validity.valid) {
			onChange(target.value);
		}
	}

	return (
		<View>
			{children}
			<input
				{...inputProps}
				required
				aria-label={label}
				onChange={handleChange}
				onClick={({ target }) => target.showPicker()}
				style={INPUT_STYLE}
			/>
		</View>
	);
}
