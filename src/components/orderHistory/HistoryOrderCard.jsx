import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getCustomerName, getGrossCents, getOrderOutcome, isSale } from "../../utils/orderHistory";
import { formatLineTitle } from "../../utils/orderLines";
import { formatTime } from "../../utils/time";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

const IDENTIFIER_WIDTH = 62;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").HistoryOrder} props.order
 * @param {string} props.timeZone
 * @param {() => void} props.onPress
 */
export default function HistoryOrderCard({ order, timeZone, onPress }) {
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { fontScale } = useWindowDimensions();
	const { label, tone } = getOrderOutcome(order);
	const isVoid = order.state !== "placed" && !isSale(order);

	return (
		<Card testID="history-order" onPress={onPress} style={styles.card}>
			<View style={[styles.identifier, { width: IDENTIFIER_WIDTH * fontScale }]}>
				<AppText variant="subheading" style={styles.number}>
					{order.pickupCode}
				</AppText>
				<AppText variant="label" color="textSecondary" numberOfLines={1}>
					{formatTime(order.dueAt, timeZone)}
				</AppText>
			</View>
			<View style={styles.details}>
				<View style={styles.row}>
					<AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
						{getCustomerName(order)}
					</AppText>
					{order.amounts && (
						<AppText variant="bodyStrong" style={[styles.number, isVoid && styles.voidAmount]}>
							{formatPrice(getGrossCents(order.amounts))}
						</AppText>
					)}
				</View>
				<View style={styles.row}>
					<AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
						{order.lines.map(formatLineTitle).join(", ")}
					</AppText>
					<AppText variant="captionStrong" style={{ color: tones[tone].text }}>
						{label}
					</AppText>
				</View>
			</View>
		</Card>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		card: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.sm,
			paddingRight: spacing.md,
		},
		identifier: {
			alignItems: "center",
			maxWidth: "40%",
			paddingVertical: spacing.sm,
			borderRadius: radii.small,
			backgroundColor: colors.surfaceElevated,
		},
		details: { flex: 1, gap: 2 },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		text: { flex: 1 },
		number: { fontVariant: ["tabular-nums"] },
		voidAmount: { color: colors.textSecondary, textDecorationLine: "line-through" },
	});
}
