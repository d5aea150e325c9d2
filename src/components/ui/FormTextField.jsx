import { useController } from "react-hook-form";

import TextField from "./TextField";

/**
 * A TextField bound to a react-hook-form field. Other props go to TextField.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {string} props.name
 * @param {import("react-hook-form").RegisterOptions} [props.rules]
 * @param {(text: string) => string} [props.formatText] Applied to the text on every change.
 */
export default function FormTextField({ control, name, rules, formatText, ...textFieldProps }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name, rules });

	return (
		<TextField
			ref={ref}
			value={value ?? ""}
			onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
			onBlur={onBlur}
			errorMessage={fieldState.error?.message}
			{...textFieldProps}
		/>
	);
}
