import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describeVariations, isExistingItem } from "../../utils/menuImport";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";

/** @param {{item: import("../../services/api/schema").PreviewItem}} props */
export default function PreviewItemRow({ item }) {
	const formatPrice = useFormatPrice();
	const styles = useThemedStyles(createStyleSheet);
	const hasNewPrice = item.currentPriceCents !== item.priceCents;
	const variations = describeVariations(item, formatPrice);

	return (
		<View accessible style={styles.row}>
			<View style={styles.texts}>
				<AppText variant="bodyStrong">{item.name}</AppText>
				{item.description ? (
					<AppText variant="caption" color="textSecondary" numberOfLines={2}>
						{item.description}
					</AppText>
				) : null}
				{variations ? <AppText variant="caption">{variations}</AppText> : null}
			</View>
			<View style={styles.pricing}>
				<AppText variant="bodyStrong">{formatPrice(item.priceCents)}</AppText>
				{isExistingItem(item) && (
					<Badge
						tone={hasNewPrice ? "info" : "neutral"}
						label={hasNewPrice ? `was ${formatPrice(item.currentPriceCents)}` : "Same price"}
					/>
				)}
			</View>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			gap: spacing.md,
			paddingHorizontal: spacing.md,
			paddingVertical: spacing.sm,
		},
		texts: { flex: 1, gap: spacing.xs },
		pricing: { alignItems: "flex-end", gap: spacing.xs },
	});
}
