import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getCustomerName, getGrossCents, getOrderOutcome, isSale } from "../../utils/orderHistory";
import { formatLineTitle } from "../../utils/orderLines";
import { formatTime } from "../../utils/time";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").HistoryOrder} props.order
 * @param {string} props.timeZone
 * @param {() => void} props.onPress
 */
export default function HistoryOrderCard({ order, timeZone, onPress }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { label, tone } = getOrderOutcome(order);

	return (
		<Card testID="history-order" onPress={onPress} style={styles.card}>
			<View style={styles.row}>
				<AppText variant="subheading" color="accent" style={styles.number}>
					{order.pickupCode}
				</AppText>
				<AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
					{getCustomerName(order)}
				</AppText>
				<Badge label={label} tone={tone} />
			</View>
			<View style={styles.row}>
				<AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
					{formatTime(order.dueAt, timeZone)} · {order.lines.map(formatLineTitle).join(", ")}
				</AppText>
				{order.amounts && (
					<AppText variant="bodyStrong" style={[styles.number, !isSale(order) && styles.uncharged]}>
						{formatPrice(getGrossCents(order.amounts))}
					</AppText>
				)}
			</View>
		</Card>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.xs, paddingVertical: spacing.md },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		text: { flex: 1 },
		number: { fontVariant: ["tabular-nums"] },
		uncharged: { color: colors.textSecondary },
	});
}
