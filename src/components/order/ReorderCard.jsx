import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useReorder } from "../../hooks/useReorder";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatSuggestionTitle } from "../../utils/reorder";
import ConfirmDialog from "../modals/ConfirmDialog";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Thumbnail from "../ui/Thumbnail";

/**
 * A past order in ReorderStrip. A press reorders it.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 */
export default function ReorderCard({ order, style }) {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const isOffline = useIsOffline();
	const { startReorder, isPending, dialogProps } = useReorder();
	const { restaurant, lines } = order;
	const [{ name, photo, illustration }] = lines;
	const photoUrl = useMediaUrl(photo?.thumbnailPath);
	const title = formatSuggestionTitle(lines);
	const options = lines.flatMap((line) => line.optionNames).join(", ");
	const price = formatPrice(order.subtotalCents);

	return (
		<>
			<Card
				aria-label={[`Reorder ${title}`, options, restaurant.name, price]
					.filter(Boolean)
					.join(", ")}
				aria-busy={isPending}
				disabled={isOffline || isPending}
				onPress={() => startReorder(order)}
				style={[styles.card, style]}
			>
				{photo || illustration ? (
					<Thumbnail name={name} uri={photoUrl} illustration={illustration} />
				) : (
					<RestaurantThumbnail restaurant={restaurant} />
				)}
				<View style={styles.texts}>
					<AppText variant="bodyStrong" numberOfLines={1}>
						{title}
					</AppText>
					{options ? (
						<AppText variant="caption" color="textSecondary" numberOfLines={1}>
							{options}
						</AppText>
					) : null}
					<AppText variant="caption" color="textSecondary" numberOfLines={1}>
						{price} · {restaurant.name}
					</AppText>
				</View>
				{isPending ? (
					<ActivityIndicator aria-hidden color={colors.accent} />
				) : (
					<Icon name="repeat" size={20} color={isOffline ? "textSecondary" : "accent"} />
				)}
			</Card>
			{dialogProps && <ConfirmDialog {...dialogProps} />}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
		texts: { flex: 1 },
	});
}
