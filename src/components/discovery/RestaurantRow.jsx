import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import AppPressable from "../ui/AppPressable";
import RestaurantBadges from "./RestaurantBadges";
import RestaurantSummary from "./RestaurantSummary";

/**
 * A restaurant's thumbnail and summary. A press opens Restaurant.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 */
export default function RestaurantRow({ restaurant, style }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppPressable
			onPress={() => navigation.navigate("Restaurant", { restaurantId: restaurant.id })}
			style={[styles.row, style]}
		>
			<RestaurantThumbnail restaurant={restaurant} />
			<RestaurantSummary
				restaurant={restaurant}
				badges={<RestaurantBadges restaurant={restaurant} isCompact />}
				style={styles.summary}
			/>
		</AppPressable>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
		summary: { flex: 1 },
	});
}
