import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getOrderStatus, STATUS_UPDATE_INTERVAL_MS } from "../../utils/orderStatus";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import OrderProgressBar from "./OrderProgressBar";
import PickupCode from "./PickupCode";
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
			<AppPressable
				style={[styles.summary, { backgroundColor: tint }]}
				onPress={() => navigation.navigate("OrderStatus", { orderId: order.id })}
			>
				<View style={styles.row}>
					<View style={styles.texts}>
						<AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
							{headline}
						</AppText>
						<AppText variant="captionStrong" numberOfLines={2} style={{ color }}>
							{order.restaurant.name}
						</AppText>
					</View>
					{!order.runId && (
						<View style={styles.code}>
							<AppText aria-hidden variant="overline" color="textSecondary">
								Code
							</AppText>
							<PickupCode code={order.pickupCode} maxFontSizeMultiplier={1} />
						</View>
					)}
				</View>
				<OrderProgressBar order={order} tone={tone} />
			</AppPressable>
			{order.runId && <RunLinkRow runId={order.runId} />}
		</Card>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		summary: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1, gap: 2 },
		code: {
			alignItems: "center",
			paddingHorizontal: spacing.sm,
			paddingTop: spacing.xs,
			borderRadius: radii.control,
			backgroundColor: colors.surface,
		},
	});
}
