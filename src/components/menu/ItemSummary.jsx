import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useTimeOfDay } from "../../hooks/useTimeOfDay";
import { formatAllergens, isInTimeWindow, listMenuItemBadges } from "../../utils/menuItemLabels";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {string} props.timeZone The restaurant's.
 */
export default function ItemSummary({ menuItem, timeZone }) {
	const { name, priceCents, description, allergens } = menuItem;
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const timeOfDay = useTimeOfDay(timeZone);
	const badges = listMenuItemBadges(menuItem, isInTimeWindow(menuItem.timeWindow, timeOfDay));

	return (
		<View style={styles.summary}>
			<View style={styles.titleRow}>
				<AppText role="heading" variant="title" maxFontSizeMultiplier={1.15} style={styles.name}>
					{name}
				</AppText>
				<AppText variant="subheading">{formatPrice(priceCents)}</AppText>
			</View>
			{description ? <AppText color="textSecondary">{description}</AppText> : null}
			{badges.length > 0 && (
				<View style={styles.badges}>
					{badges.map((badge) => (
						<Badge key={badge.label} {...badge} />
					))}
				</View>
			)}
			{allergens.length > 0 && (
				<View style={styles.allergens}>
					<Icon name="information-circle-outline" size={16} color="textSecondary" />
					<AppText variant="caption" color="textSecondary" style={styles.allergenText}>
						{formatAllergens(allergens)}
					</AppText>
				</View>
			)}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: { gap: spacing.sm, paddingHorizontal: spacing.page },
		// The price wraps below a name that needs the full width.
		titleRow: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "baseline",
			columnGap: spacing.md,
			rowGap: spacing.xs,
		},
		name: { flexGrow: 1, flexShrink: 1 },
		badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
		allergens: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
		allergenText: { flex: 1 },
	});
}
