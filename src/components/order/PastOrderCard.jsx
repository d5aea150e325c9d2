import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatLineTitle } from "../../utils/orderLines";
import { formatOrderDate, formatPaymentStatus, getOrderStatus } from "../../utils/orderStatus";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ReorderButton from "./ReorderButton";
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
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { tone, label } = getOrderStatus(order, now);

	return (
		<Card isPadded={false}>
			<AppPressable
				style={styles.summary}
				onPress={() => navigation.navigate("OrderStatus", { orderId: order.id })}
			>
				<RestaurantThumbnail restaurant={order.restaurant} size={60} />
				<View style={styles.texts}>
					<AppText variant="overline" style={{ color: tones[tone].text }}>
						{label}
					</AppText>
					<AppText variant="bodyStrong" numberOfLines={1}>
						{order.restaurant.name}
					</AppText>
					<AppText variant="caption" color="textSecondary" numberOfLines={2}>
						{order.lines.map(formatLineTitle).join(", ")}
					</AppText>
				</View>
				<Icon name="chevron-forward" size={18} color="textSecondary" />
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

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		summary: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
		texts: { flex: 1, gap: 2 },
		footer: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			marginHorizontal: spacing.md,
			paddingVertical: spacing.md,
			borderTopWidth: 1,
			borderTopColor: colors.border,
		},
	});
}
