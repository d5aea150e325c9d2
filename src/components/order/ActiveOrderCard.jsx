import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatLineTitle } from "../../utils/orderLines";
import { getOrderStatus, STATUS_UPDATE_INTERVAL_MS } from "../../utils/orderStatus";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import PickupCode from "./PickupCode";
import RestaurantThumbnail from "./RestaurantThumbnail";

/**
 * An active order's status and pickup code. A press opens OrderStatus.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function ActiveOrderCard({ order }) {
	const navigation = useNavigation();
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { tone, headline } = getOrderStatus(order, useNow(STATUS_UPDATE_INTERVAL_MS));
	const { text: color, tint } = tones[tone];

	return (
		<Card
			style={styles.card}
			onPress={() => navigation.navigate("OrderStatus", { orderId: order.id })}
		>
			<View style={[styles.stripe, { backgroundColor: color }]} />
			<RestaurantThumbnail restaurant={order.restaurant} />
			<View style={styles.texts}>
				<AppText variant="captionStrong" style={{ color }}>
					{headline}
				</AppText>
				<AppText variant="subheading" numberOfLines={2}>
					{order.restaurant.name}
				</AppText>
				<AppText variant="caption" color="textSecondary" numberOfLines={1}>
					{order.lines.map(formatLineTitle).join(", ")}
				</AppText>
			</View>
			<View style={[styles.code, { backgroundColor: tint }]}>
				<AppText aria-hidden variant="overline" style={{ color }}>
					Code
				</AppText>
				<PickupCode code={order.pickupCode} maxFontSizeMultiplier={1} />
			</View>
		</Card>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.xl },
		stripe: { position: "absolute", top: 0, left: 0, right: 0, height: spacing.xs },
		texts: { flex: 1, gap: 2 },
		code: {
			alignItems: "center",
			padding: spacing.sm,
			paddingBottom: spacing.xs,
			borderRadius: radii.control,
		},
	});
}
