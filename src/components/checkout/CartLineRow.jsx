import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { MAX_LINE_QUANTITY } from "../../stores/useCartStore";
import LineThumbnail from "../order/LineThumbnail";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Stepper from "../ui/Stepper";

// Scaled by the font scale, it wraps the stepper below the details before a word of the name breaks.
const MIN_DETAILS_WIDTH = 120;

/**
 * An editable line of the cart. children are shown below it.
 *
 * @param {object} props
 * @param {import("../../stores/useCartStore").CartLine} props.line
 * @param {number} [props.unitPriceCents] The quoted price, which can differ from the line's.
 * @param {() => void} props.onEdit
 * @param {(quantity: number) => void} props.onQuantityChange
 * @param {() => void} props.onRemove
 */
export default function CartLineRow({
	line,
	unitPriceCents = line.unitPriceCents,
	onEdit,
	onQuantityChange,
	onRemove,
	children,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const { fontScale } = useWindowDimensions();
	const formatPrice = useFormatPrice();

	return (
		<View style={styles.line}>
			<View style={styles.row}>
				<AppPressable
					accessibilityHint="Edits this dish"
					onPress={onEdit}
					style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
				>
					<LineThumbnail line={line} />
					<View style={styles.texts}>
						<AppText variant="bodyStrong">{line.name}</AppText>
						{line.optionNames.length > 0 && (
							<AppText variant="caption" color="textSecondary">
								{line.optionNames.join(", ")}
							</AppText>
						)}
						{line.note ? (
							<AppText variant="caption" color="textSecondary" numberOfLines={2}>
								“{line.note}”
							</AppText>
						) : null}
						<AppText variant="captionStrong">
							{formatPrice(unitPriceCents * line.quantity)}
							{unitPriceCents !== line.unitPriceCents && (
								<AppText variant="caption" color="accent">
									{` · was ${formatPrice(line.unitPriceCents * line.quantity)}`}
								</AppText>
							)}
						</AppText>
					</View>
				</AppPressable>
				<Stepper
					label={line.name}
					value={line.quantity}
					max={MAX_LINE_QUANTITY}
					onChange={onQuantityChange}
					onRemove={onRemove}
				/>
			</View>
			{children}
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		line: { gap: spacing.sm, paddingVertical: spacing.md },
		row: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "flex-end",
			gap: spacing.sm,
		},
		details: {
			flexGrow: 1,
			flexShrink: 1,
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			minHeight: sizes.touchTarget,
		},
		texts: { flex: 1, gap: 2 },
	});
}
