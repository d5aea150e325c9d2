import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getCardType, padCardNumber } from "../../utils/cardInput";
import { CARD_LABELS } from "../../utils/paymentMethods";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import CardSurface from "./CardSurface";

/**
 * Draws the card form's values as a card. Hidden from screen readers, which read the fields.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 */
export default function CardPreview({ control }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { number, expiry, label } = useWatch({ control });

	return (
		<CardSurface aria-hidden colors={gradients.hero} style={styles.card}>
			<View style={styles.row}>
				<Icon name="wifi" size={26} color="onPrimary" style={styles.contactlessIcon} />
				<CardText variant="heading">{getCardType(number).niceType}</CardText>
			</View>
			<CardText variant="subheading" adjustsFontSizeToFit style={styles.number}>
				{padCardNumber(number)}
			</CardText>
			<View style={styles.row}>
				<CardText variant="overline">{CARD_LABELS[label]} card</CardText>
				<CardText variant="bodyStrong">{expiry || "MM/YY"}</CardText>
			</View>
		</CardSurface>
	);
}

function CardText(textProps) {
	return <AppText color="onPrimary" allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

function createStyleSheet({ radii, shadows, spacing }) {
	return StyleSheet.create({
		card: {
			alignSelf: "center",
			width: 312,
			maxWidth: "100%",
			height: 184,
			marginBottom: spacing.sm,
			borderRadius: radii.card,
			boxShadow: shadows.floating,
		},
		row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
		contactlessIcon: { transform: [{ rotate: "90deg" }] },
		number: { fontSize: 20, lineHeight: 26, letterSpacing: 1.5, fontVariant: ["tabular-nums"] },
	});
}
