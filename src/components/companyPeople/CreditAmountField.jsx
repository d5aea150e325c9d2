import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Chip from "../ui/Chip";
import FormPriceField from "../ui/FormPriceField";

const PRESET_AMOUNTS_CENTS = [1000, 2500, 5000];

/**
 * Edits the `amountCents` field of CreditForm.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {(amountCents: number) => void} props.onSelectPreset
 */
export default function CreditAmountField({ control, onSelectPreset }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const amountCents = useWatch({ control, name: "amountCents" });

	return (
		<View style={styles.field}>
			<FormPriceField control={control} name="amountCents" label="Amount per person" />
			<View role="radiogroup" aria-label="Common amounts" style={styles.presets}>
				{PRESET_AMOUNTS_CENTS.map((presetCents) => (
					<Chip
						key={presetCents}
						role="radio"
						label={formatPrice(presetCents)}
						isSelected={presetCents === amountCents}
						onPress={() => onSelectPreset(presetCents)}
					/>
				))}
			</View>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		field: { gap: spacing.xs },
		presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
	});
}
