import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useCartStore } from "../../stores/useCartStore";
import { listMenuItemBadges } from "../../utils/menuItemLabels";
import { getPriceLineHeight, getTextLineCount, MENU_THUMBNAIL_SIZE } from "../../utils/menuLayout";
import { isSoldOut } from "../../utils/modifiers";
import { sumQuantities } from "../../utils/orderLines";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Thumbnail from "../ui/Thumbnail";

/**
 * Each row subscribes to its own cart quantity, so a cart change re-renders no other row.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {boolean} props.isServedNow False outside the item's time window.
 * @param {number} props.height From calculateMenuLayout.
 * @param {(menuItemId: string) => void} props.onPress
 */
function MenuItemRow({ menuItem, isServedNow, height, onPress }) {
	const { id, name, description, priceCents, photo, illustration } = menuItem;
	const theme = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { fontScale } = useWindowDimensions();
	const formatPrice = useFormatPrice();
	const photoUrl = useMediaUrl(photo?.thumbnailPath);
	const cartQuantity = useCartStore(({ lines }) =>
		sumQuantities(lines.filter((line) => line.menuItemId === id)),
	);

	const price = formatPrice(priceCents);
	const isDimmed = isSoldOut(menuItem);
	const textColor = isDimmed ? "textSecondary" : "text";
	const cartBadges = cartQuantity > 0 ? [{ label: `${cartQuantity} in cart`, tone: "accent" }] : [];
	const badges = [...cartBadges, ...listMenuItemBadges(menuItem, isServedNow)];
	const labelParts = [name, price, ...badges.map((badge) => badge.label), description];

	return (
		<AppPressable
			aria-label={labelParts.filter(Boolean).join(", ")}
			onPress={() => onPress(id)}
			style={[styles.row, { height }]}
		>
			<View style={styles.texts}>
				{/* One Text, so that a long name takes its extra lines from the description. */}
				<AppText variant="caption" color="textSecondary" numberOfLines={getTextLineCount(menuItem)}>
					<AppText variant="bodyStrong" color={textColor}>
						{name}
					</AppText>
					{description ? `\n${description}` : null}
				</AppText>
				<View style={[styles.priceLine, { height: getPriceLineHeight(theme, fontScale) }]}>
					<AppText variant="bodyStrong" color={textColor}>
						{price}
					</AppText>
					{badges.map((badge) => (
						<Badge key={badge.label} {...badge} />
					))}
				</View>
			</View>
			<Thumbnail
				name={name}
				uri={photoUrl}
				illustration={illustration}
				size={MENU_THUMBNAIL_SIZE}
				style={isDimmed && styles.dimmed}
			/>
		</AppPressable>
	);
}

export default memo(MenuItemRow);

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			marginHorizontal: spacing.page,
			borderBottomWidth: 1,
			borderBottomColor: colors.border,
		},
		texts: { flex: 1, gap: spacing.xs },
		// A badge that doesn't fit wraps out of view, instead of being truncated.
		priceLine: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			gap: spacing.sm,
			overflow: "hidden",
		},
		dimmed: { opacity: 0.4 },
	});
}
