import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { listReceiptDetails } from "../../utils/listReceiptDetails";
import { formatLineTitle } from "../../utils/orderLines";
import { formatPaymentStatus } from "../../utils/orderStatus";
import AmountSummary from "../order/AmountSummary";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import NotchedDivider from "../ui/NotchedDivider";

/**
 * The receipt of an accepted order.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function ReceiptTicket({ order }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { restaurant, refundedAt } = order;

	return (
		<View style={styles.clip}>
			<View style={styles.ticket}>
				<View style={[styles.section, styles.header]}>
					<RestaurantThumbnail restaurant={restaurant} />
					<AppText role="heading" variant="heading" align="center">
						{restaurant.name}
					</AppText>
					<AppText variant="caption" color="textSecondary" align="center">
						{restaurant.address}
					</AppText>
					<Badge
						tone={refundedAt ? "neutral" : "success"}
						icon={refundedAt ? "arrow-undo" : "checkmark"}
						label={formatPaymentStatus(order, formatPrice)}
						style={styles.badge}
					/>
				</View>
				<NotchedDivider color="textSecondary" />
				<View style={styles.section}>
					{order.lines.map((line, index) => (
						<LineRow key={index} line={line} />
					))}
					<AmountSummary amounts={order} style={styles.amounts} />
				</View>
				<NotchedDivider color="textSecondary" />
				<View style={styles.section}>
					{listReceiptDetails(order).map(({ label, value }) => (
						<View key={label} accessible style={styles.row}>
							<AppText variant="caption" color="textSecondary">
								{label}
							</AppText>
							<AppText selectable variant="captionStrong" align="right" style={styles.fill}>
								{value}
							</AppText>
						</View>
					))}
				</View>
			</View>
		</View>
	);
}

function LineRow({ line }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<View accessible style={styles.row}>
			<View style={styles.fill}>
				<AppText variant="bodyStrong">{formatLineTitle(line)}</AppText>
				{line.optionNames.length > 0 && (
					<AppText variant="caption" color="textSecondary">
						{line.optionNames.join(", ")}
					</AppText>
				)}
			</View>
			<AppText>{formatPrice(line.unitPriceCents * line.quantity)}</AppText>
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		// Clipping outside the border lets the notches cover it.
		clip: { overflow: "hidden" },
		ticket: {
			paddingVertical: spacing.md,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.card,
			backgroundColor: colors.surface,
		},
		section: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
		header: { alignItems: "center" },
		badge: { alignSelf: "center" },
		amounts: { marginTop: spacing.sm },
		row: { flexDirection: "row", gap: spacing.md },
		fill: { flex: 1 },
	});
}
