import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatLineTitle } from "../../utils/orderLines";
import { getOrderStatus, STATUS_UPDATE_INTERVAL_MS } from "../../utils/orderStatus";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import PickupCode from "./PickupCode";
import RestaurantThumbnail from "./RestaurantThumbnail";
import RunLinkRow from "./RunLinkRow";

/**
 * An active order's status, with its pickup code or its run. A press opens OrderStatus.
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
		<Card isPadded={false}>
			<View style={[styles.stripe, { backgroundColor: color }]} />
			<AppPressable
				style={styles.summary}
				onPress={() => navigation.navigate("OrderStatus", { orderId: order.id })}
			>
				<RestaurantThumbnail restaurant={order.restaurant} />
				<View style={styles.texts}>
					<AppText variant="captionStrong" style={{ color }}>
						{headline}
					</AppText>
					<AppText variant="bodyStrong" numberOfLines={3}>
						{order.restaurant.name}
					</AppText>
					<AppText variant="caption" color="textSecondary" numberOfLines={1}>
						{order.lines.map(formatLineTitle).join(", ")}
					</AppText>
				</View>
				{!order.runId && (
					<View style={[styles.code, { backgroundColor: tint }]}>
						<AppText aria-hidden variant="overline" style={{ color }}>
							Code
						</AppText>
						<PickupCode code={order.pickupCode} maxFontSizeMultiplier={1} />
					</View>
				)}
			</AppPressable>
			{order.runId && <RunLinkRow runId={order.runId} />}
		</Card>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		summary: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.lg,
			paddingTop: spacing.xl,
		},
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
