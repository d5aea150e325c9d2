import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatLineTitle } from "../../utils/orderLines";
import { formatOrderDate, formatPaymentStatus, getOrderStatus } from "../../utils/orderStatus";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import RestaurantThumbnail from "./RestaurantThumbnail";

/**
 * An inactive order's outcome, lines and payment. A press opens OrderStatus.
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
		<Card
			style={styles.card}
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
				<AppText variant="caption" color="textSecondary" numberOfLines={1}>
					{order.lines.map(formatLineTitle).join(", ")}
				</AppText>
				<AppText variant="caption" color="textSecondary">
					{formatOrderDate(order, now)} · {formatPaymentStatus(order, formatPrice)}
				</AppText>
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1, gap: 2 },
		titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		title: { flex: 1 },
	});
}
