import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { CARD_LABEL_ICONS, CARD_LABELS } from "../../utils/paymentMethods";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";

const APPEARANCES = {
	personal: { gradient: "hero", color: "onPrimary" },
	company: { gradient: "perk", color: "onOverlay" },
	muted: { gradient: "neutral", color: "onOverlay" },
};
// The label and the expiry share a line, which holds no larger text on a 360-point screen.
const MAX_FONT_SCALE = 1.2;

/**
 * A drawn payment card, colored by its label. Other props go to the root view.
 *
 * @param {object} props
 * @param {string} props.brand
 * @param {string} props.numberText
 * @param {string} props.expiryText
 * @param {keyof typeof CARD_LABELS} props.label
 * @param {boolean} [props.isMuted] Replaces the label's colors with gray.
 * @param {import("react").ReactNode} [props.badge] Shown beside the brand.
 */
export default function CardFace({
	brand,
	numberText,
	expiryText,
	label,
	isMuted = false,
	badge,
	style,
	...viewProps
}) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { gradient, color } = APPEARANCES[isMuted ? "muted" : label];
	const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

	return (
		<Gradient colors={gradients[gradient]} style={[styles.face, style]} {...viewProps}>
			<View style={[styles.circle, styles.topCircle]} />
			<View style={[styles.circle, styles.bottomCircle]} />
			<View style={styles.row}>
				<AppText variant="heading" adjustsFontSizeToFit style={styles.fill} {...textProps}>
					{brand}
				</AppText>
				{badge || <Icon name="wifi" size={24} color={color} style={styles.contactlessIcon} />}
			</View>
			<AppText variant="subheading" adjustsFontSizeToFit style={styles.number} {...textProps}>
				{numberText}
			</AppText>
			<View style={styles.row}>
				<Icon name={CARD_LABEL_ICONS[label]} size={15} color={color} />
				<AppText variant="captionStrong" style={styles.fill} {...textProps}>
					{CARD_LABELS[label]} card
				</AppText>
				<AppText variant="captionStrong" {...textProps}>
					{expiryText}
				</AppText>
			</View>
		</Gradient>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		face: {
			justifyContent: "space-between",
			gap: spacing.lg,
			padding: spacing.xl,
			overflow: "hidden",
		},
		circle: {
			position: "absolute",
			width: 220,
			height: 220,
			borderRadius: radii.pill,
			backgroundColor: colors.onOverlay,
			opacity: 0.08,
		},
		topCircle: { top: -120, right: -50 },
		bottomCircle: { bottom: -160, left: -40 },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		fill: { flex: 1 },
		contactlessIcon: { transform: [{ rotate: "90deg" }] },
		number: { fontSize: 20, letterSpacing: 1.5, fontVariant: ["tabular-nums"] },
	});
}
