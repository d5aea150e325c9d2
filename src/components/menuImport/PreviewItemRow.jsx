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
	const isExisting = isExistingItem(item);
	const details = [item.category, item.description].filter(Boolean).join(" · ");
	const variations = describeVariations(item, formatPrice);

	return (
		<View accessible style={styles.row}>
			<View style={styles.texts}>
				<AppText variant="bodyStrong">{item.name}</AppText>
				{details ? (
					<AppText variant="caption" color="textSecondary" numberOfLines={2}>
						{details}
					</AppText>
				) : null}
				{variations ? <AppText variant="caption">{variations}</AppText> : null}
			</View>
			<View style={styles.pricing}>
				<AppText variant="bodyStrong">{formatPrice(item.priceCents)}</AppText>
				{isExisting && item.currentPriceCents !== item.priceCents && (
					<AppText variant="caption" color="textSecondary">
						was {formatPrice(item.currentPriceCents)}
					</AppText>
				)}
				<Badge
					tone={isExisting ? "info" : "success"}
					label={isExisting ? "Update" : "New"}
					style={styles.badge}
				/>
			</View>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
		texts: { flex: 1, gap: spacing.xs },
		pricing: { alignItems: "flex-end", gap: spacing.xs },
		badge: { alignSelf: "flex-end" },
	});
}
