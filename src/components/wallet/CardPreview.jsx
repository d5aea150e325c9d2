import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getCardType, padCardNumber } from "../../utils/cardInput";
import { CARD_LABELS } from "../../utils/paymentMethods";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";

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
		<Gradient aria-hidden colors={gradients.hero} style={styles.card}>
			<View style={[styles.circle, styles.topCircle]} />
			<View style={[styles.circle, styles.bottomCircle]} />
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
		</Gradient>
	);
}

function CardText(textProps) {
	return <AppText color="onPrimary" allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

function createStyleSheet({ colors, radii, shadows, spacing }) {
	return StyleSheet.create({
		card: {
			alignSelf: "center",
			justifyContent: "space-between",
			width: 312,
			maxWidth: "100%",
			height: 184,
			marginBottom: spacing.sm,
			padding: spacing.xl,
			borderRadius: radii.card,
			boxShadow: shadows.floating,
			overflow: "hidden",
		},
		circle: {
			position: "absolute",
			width: 220,
			height: 220,
			borderRadius: radii.pill,
			backgroundColor: colors.onOverlay,
			opacity: 0.16,
		},
		topCircle: { top: -120, right: -50 },
		bottomCircle: { bottom: -160, left: -40 },
		row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
		contactlessIcon: { transform: [{ rotate: "90deg" }] },
		number: { fontSize: 20, lineHeight: 26, letterSpacing: 1.5, fontVariant: ["tabular-nums"] },
	});
}
