import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import RestaurantThumbnail from "../order/RestaurantThumbnail";
import AppPressable from "../ui/AppPressable";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import RestaurantSummary from "./RestaurantSummary";

/**
 * A restaurant as one row, which opens Restaurant.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantListItem} props.restaurant
 * @param {import("react").ReactNode} [props.footer] Outside the row, so it may contain controls.
 */
export default function CompactRestaurantCard({ restaurant, footer }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card testID="compact-restaurant-card" isPadded={false}>
			<AppPressable
				onPress={() => navigation.navigate("Restaurant", { restaurantId: restaurant.id })}
				style={styles.row}
			>
				<RestaurantThumbnail restaurant={restaurant} />
				<RestaurantSummary restaurant={restaurant} style={styles.summary} />
			</AppPressable>
			{footer ? <Divider /> : null}
			{footer}
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
		summary: { flex: 1 },
	});
}
