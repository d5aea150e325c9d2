import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatLineTitle } from "../../utils/orderLines";
import { formatOrderDate, formatPaymentStatus, getOrderStatus } from "../../utils/orderStatus";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import ReorderButton from "./ReorderButton";
import RestaurantThumbnail from "./RestaurantThumbnail";
import RunLinkRow from "./RunLinkRow";

/**
 * An inactive order's outcome, lines and payment, with Reorder. A press on the summary opens OrderStatus.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {number} props.now Epoch milliseconds.
 */
export default function PastOrderCard({ order, now }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { tone, label } = getOrderStatus(order, now);

	return (
		<Card isPadded={false}>
			<AppPressable
				style={styles.summary}
				onPress={() => navigation.navigate("OrderStatus", { orderId: order.id })}
			>
				<RestaurantThumbnail restaurant={order.restaurant} />
				<View style={styles.texts}>
					<View style={styles.titleRow}>
						<AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
							{order.restaurant.name}
						</AppText>
						<Badge tone={tone} label={label} />
					</View>
					<AppText variant="caption" color="textSecondary" numberOfLines={2}>
						{order.lines.map(formatLineTitle).join(", ")}
					</AppText>
				</View>
			</AppPressable>
			<View style={styles.footer}>
				<View accessible style={styles.texts}>
					<AppText variant="captionStrong">{formatPaymentStatus(order, formatPrice)}</AppText>
					<AppText variant="caption" color="textSecondary">
						{formatOrderDate(order, now)}
					</AppText>
				</View>
				<ReorderButton order={order} variant="secondary" size="small" />
			</View>
			{order.runId && <RunLinkRow runId={order.runId} />}
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.lg,
			paddingBottom: spacing.md,
		},
		footer: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.lg,
			paddingBottom: spacing.md,
		},
		texts: { flex: 1, gap: 2 },
		// The badge wraps below a title that needs the full width.
		titleRow: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			columnGap: spacing.sm,
			rowGap: 2,
		},
		title: { flexGrow: 1, flexShrink: 1 },
	});
}
