import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { calculateWalkingMinutes } from "../../utils/distance";
import { splitAddress } from "../../utils/geocodeResults";
import RestaurantRow from "../discovery/RestaurantRow";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import IconButton from "../ui/IconButton";

/**
 * The map's selection. Its address and buttons work without map tiles, and where pins overlap.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 * @param {(offset: 1 | -1) => void} [props.onMoveSelection] The buttons are shown only if this is set.
 */
export default function SelectedRestaurantPanel({ restaurant, onMoveSelection }) {
	const styles = useThemedStyles(createStyleSheet);
	const walkingMinutes = calculateWalkingMinutes(restaurant.distanceMeters);

	return (
		<View testID="selected-restaurant" style={styles.panel}>
			<RestaurantRow restaurant={restaurant} style={styles.row} />
			<View style={styles.footer}>
				<View accessible role="img" aria-label={`${walkingMinutes} min walk`}>
					<Badge tone="info" icon="walk" label={`${walkingMinutes} min`} />
				</View>
				<AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.address}>
					{splitAddress(restaurant.address).firstLine}
				</AppText>
				{onMoveSelection && (
					<>
						<IconButton
							icon="chevron-back"
							variant="filled"
							label="Previous place"
							onPress={() => onMoveSelection(-1)}
						/>
						<IconButton
							icon="chevron-forward"
							variant="filled"
							label="Next place"
							onPress={() => onMoveSelection(1)}
						/>
					</>
				)}
			</View>
		</View>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		panel: {
			paddingHorizontal: spacing.page,
			paddingBottom: spacing.sm,
			borderTopWidth: 1,
			borderTopColor: colors.border,
			backgroundColor: colors.surface,
		},
		row: { paddingHorizontal: 0, paddingBottom: spacing.xs },
		footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		address: { flex: 1 },
	});
}
