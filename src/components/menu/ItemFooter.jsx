import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { MAX_LINE_QUANTITY } from "../../stores/useCartStore";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Stepper from "../ui/Stepper";

// The window width, at the default text size, that fits the full label beside the stepper.
const MIN_FULL_LABEL_WIDTH = 350;

/**
 * @param {object} props
 * @param {{quantity: number, unitPriceCents: number}} props.line
 * @param {boolean} props.isEditing
 * @param {string | null} props.disabledReason If set, it is shown and the button is disabled.
 * @param {(quantity: number) => void} props.onQuantityChange
 * @param {() => void} props.onSubmit
 */
export default function ItemFooter({
	line,
	isEditing,
	disabledReason,
	onQuantityChange,
	onSubmit,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { width, fontScale } = useWindowDimensions();
	const [fullLabel, shortLabel] = isEditing ? ["Update cart", "Update"] : ["Add to cart", "Add"];
	const price = formatPrice(line.unitPriceCents * line.quantity);

	return (
		<>
			{disabledReason ? (
				<AppText variant="captionStrong" color="accent" align="center">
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
					label={width / fontScale < MIN_FULL_LABEL_WIDTH ? shortLabel : fullLabel}
					trailingLabel={price}
					aria-label={`${fullLabel}, ${price}`}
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
		// If even the short label doesn't fit, the button moves below the stepper.
		controls: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
		button: { flexGrow: 1, flexShrink: 1 },
	});
}
