import { Controller, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	extractDigits,
	formatCardNumber,
	formatExpiry,
	getCardType,
	validateCardNumber,
	validateCvc,
	validateExpiry,
} from "../../utils/cardInput";
import { CARD_LABELS } from "../../utils/paymentMethods";
import FormTextField from "../ui/FormTextField";
import SegmentedControl from "../ui/SegmentedControl";

const MAX_CVC_LENGTH = 4;
const LABEL_OPTIONS = Object.entries(CARD_LABELS).map(([value, label]) => ({ value, label }));

/**
 * The fields number, expiry, cvc and label. The focus advances when a field becomes valid.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {(name: string) => void} props.setFocus
 */
export default function CardFields({ control, setFocus }) {
	const styles = useThemedStyles(createStyleSheet);
	const number = useWatch({ control, name: "number" });

	function createAdvancingRules(validate, nextFieldName) {
		return {
			validate,
			onChange({ target }) {
				if (validate(target.value) === true) {
					setFocus(nextFieldName);
				}
			},
		};
	}

	return (
		<>
			<FormTextField
				control={control}
				name="number"
				label="Card number"
				icon="card-outline"
				placeholder="1234 1234 1234 1234"
				inputMode="numeric"
				autoComplete="cc-number"
				formatText={formatCardNumber}
				rules={createAdvancingRules(validateCardNumber, "expiry")}
			/>
			<View style={styles.row}>
				<FormTextField
					control={control}
					name="expiry"
					label="Expiry date"
					placeholder="MM/YY"
					inputMode="numeric"
					autoComplete="cc-exp"
					formatText={formatExpiry}
					rules={createAdvancingRules(validateExpiry, "cvc")}
					style={styles.column}
				/>
				<FormTextField
					control={control}
					name="cvc"
					label="CVC"
					placeholder={`${getCardType(number).code.size} digits`}
					inputMode="numeric"
					autoComplete="cc-csc"
					maxLength={MAX_CVC_LENGTH}
					formatText={extractDigits}
					rules={{ validate: validateCvc }}
					style={styles.column}
				/>
			</View>
			<Controller
				control={control}
				name="label"
				render={({ field }) => (
					<SegmentedControl
						label="Kind of card"
						options={LABEL_OPTIONS}
						value={field.value}
						onChange={field.onChange}
						style={styles.labelControl}
					/>
				)}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.md },
		column: { flex: 1 },
		labelControl: { marginTop: spacing.xs },
	});
}
