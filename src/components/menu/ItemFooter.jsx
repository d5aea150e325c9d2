import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { MAX_LINE_QUANTITY } from "../../stores/useCartStore";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Stepper from "../ui/Stepper";

/**
 * @param {object} props
 * @param {{quantity: number, unitPriceCents: number}} props.line
 * @param {string} props.submitLabel
 * @param {string | null} props.disabledReason If set, it is shown and the button is disabled.
 * @param {(quantity: number) => void} props.onQuantityChange
 * @param {() => void} props.onSubmit
 */
export default function ItemFooter({
	line,
	submitLabel,
	disabledReason,
	onQuantityChange,
	onSubmit,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<>
			{disabledReason ? (
				<AppText aria-live="polite" variant="captionStrong" color="accent" align="center">
					{disabledReason}
				</AppText>
			) : null}
			<View style={styles.controls}>
				<Stepper
					label="quantity"
					size="large"
					value={line.quantity}
					max={MAX_LINE_QUANTITY}
					onChange={onQuantityChange}
				/>
				<Button
					label={submitLabel}
					trailingLabel={formatPrice(line.unitPriceCents * line.quantity)}
					accessibilityHint={disabledReason}
					disabled={Boolean(disabledReason)}
					onPress={onSubmit}
					style={styles.button}
				/>
			</View>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		// With large text on a narrow screen, the button moves below the stepper.
		controls: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
		button: { flexGrow: 1, flexShrink: 1 },
	});
}
