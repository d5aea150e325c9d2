import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getCardType, padCardNumber } from "../../utils/cardInput";
import CardFace from "./CardFace";

/**
 * Draws the card form's values as a card. Hidden from screen readers, which read the fields.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 */
export default function CardPreview({ control }) {
	const styles = useThemedStyles(createStyleSheet);
	const { number, expiry, label } = useWatch({ control });

	return (
		<CardFace
			aria-hidden
			brand={getCardType(number).niceType || "New card"}
			numberText={padCardNumber(number)}
			expiryText={expiry || "MM/YY"}
			label={label}
			style={styles.card}
		/>
	);
}

function createStyleSheet({ radii, shadows, spacing }) {
	return StyleSheet.create({
		card: {
			alignSelf: "center",
			width: "100%",
			maxWidth: 400,
			aspectRatio: 1.9,
			marginBottom: spacing.sm,
			borderRadius: radii.card,
			boxShadow: shadows.floating,
		},
	});
}
