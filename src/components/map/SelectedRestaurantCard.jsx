import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import CompactRestaurantCard from "../discovery/CompactRestaurantCard";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";

/**
 * The map's selection. Its address and buttons work without map tiles, and where pins overlap.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 * @param {(offset: 1 | -1) => void} [props.onMoveSelection] The buttons are shown only if this is set.
 */
export default function SelectedRestaurantCard({ restaurant, onMoveSelection }) {
	const styles = useThemedStyles(createStyleSheet);

	const footer = (
		<View style={styles.footer}>
			<Icon name="location-outline" size={16} color="textSecondary" />
			<AppText
				selectable
				variant="caption"
				color="textSecondary"
				numberOfLines={2}
				style={styles.address}
			>
				{restaurant.address}
			</AppText>
			{onMoveSelection && (
				<>
					<IconButton
						icon="chevron-back"
						label="Previous place"
						onPress={() => onMoveSelection(-1)}
					/>
					<IconButton
						icon="chevron-forward"
						label="Next place"
						onPress={() => onMoveSelection(1)}
					/>
				</>
			)}
		</View>
	);

	return <CompactRestaurantCard restaurant={restaurant} footer={footer} />;
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		footer: { flexDirection: "row", alignItems: "center", minHeight: 48, paddingLeft: spacing.md },
		address: { flex: 1, marginHorizontal: spacing.sm },
	});
}
