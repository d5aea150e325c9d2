import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	CARD_LABELS,
	formatCardExpiry,
	formatCardName,
	isCardExpired,
} from "../../utils/paymentMethods";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import CardSurface from "./CardSurface";

const LABEL_APPEARANCES = {
	personal: { icon: "person", tone: "info" },
	company: { icon: "briefcase", tone: "perk" },
};

/** @param {{paymentMethod: import("../../services/api/schema").PaymentMethodResponse}} props */
export default function SavedCardFace({ paymentMethod }) {
	const theme = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { label, isDefault } = paymentMethod;
	const { gradient, textColor } = getCardColors(paymentMethod, theme);
	const expiry = formatCardExpiry(paymentMethod);

	return (
		<CardSurface accessible colors={gradient} style={styles.face}>
			<View style={styles.header}>
				<Icon name={LABEL_APPEARANCES[label].icon} size={14} color={textColor} />
				<AppText variant="overline" color={textColor} style={styles.label}>
					{CARD_LABELS[label]} card
				</AppText>
				{isDefault && <Badge label="Default" tone="overlay" icon="checkmark-circle" />}
			</View>
			<AppText variant="heading" color={textColor}>
				{formatCardName(paymentMethod)}
			</AppText>
			{isCardExpired(paymentMethod) ? (
				<Badge label={expiry} tone="danger" icon="alert-circle" />
			) : (
				<AppText variant="captionStrong" color={textColor}>
					{expiry}
				</AppText>
			)}
		</CardSurface>
	);
}

function getCardColors(paymentMethod, { colors, gradients, tones }) {
	const isExpired = isCardExpired(paymentMethod);
	if (paymentMethod.isDefault && !isExpired) {
		return { gradient: gradients.hero, textColor: "onPrimary" };
	}
	const tone = isExpired ? "neutral" : LABEL_APPEARANCES[paymentMethod.label].tone;
	return { gradient: [tones[tone].tint, colors.skeleton], textColor: "text" };
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		face: { gap: spacing.xs },
		header: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: spacing.xxl,
			marginBottom: spacing.xxl,
		},
		label: { flex: 1 },
	});
}
