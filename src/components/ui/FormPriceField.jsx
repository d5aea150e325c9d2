import { useState } from "react";
import { useController } from "react-hook-form";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import {
	findPriceError,
	formatPriceInput,
	MAX_AMOUNT_CENTS,
	parsePriceInput,
} from "../../utils/priceInput";
import TextField from "./TextField";

const MAX_TEXT_LENGTH = 13;

/**
 * A TextField for an amount of money, bound to a react-hook-form field. The field's value is integer
 * cents, null while the text is blank, or NaN while it is malformed, which fails validation.
 * Other props go to TextField.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {string} props.name
 * @param {number} [props.minCents]
 * @param {number} [props.maxCents]
 * @param {boolean} [props.isOptional]
 */
export default function FormPriceField({
	control,
	name,
	minCents = 1,
	maxCents = MAX_AMOUNT_CENTS,
	isOptional = false,
	...textFieldProps
}) {
	const formatPrice = useFormatPrice();
	// Hermes on iOS has no Intl.NumberFormat.formatToParts.
	const currencySymbol = formatPrice(0).replace(/[\d.\s]/g, "");
	const validate = (amountCents = null) =>
		findPriceError(amountCents, { minCents, maxCents, isOptional }, formatPrice);
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name, rules: { validate } });
	const [inputText, setInputText] = useState("");
	// False for a value that came from defaultValues, setValue or reset.
	const isInputTextCurrent = Object.is(parsePriceInput(inputText), value);

	function handleChangeText(text) {
		setInputText(text);
		onChange(parsePriceInput(text));
	}

	function handleBlur() {
		if (!Number.isNaN(value)) {
			setInputText(formatPriceInput(value));
		}
		onBlur();
	}

	return (
		<TextField
			ref={ref}
			inputMode="decimal"
			autoComplete="off"
			prefix={currencySymbol}
			placeholder="0.00"
			maxLength={MAX_TEXT_LENGTH}
			value={isInputTextCurrent ? inputText : formatPriceInput(value)}
			onChangeText={handleChangeText}
			onBlur={handleBlur}
			errorMessage={fieldState.error?.message}
			{...textFieldProps}
		/>
	);
}
