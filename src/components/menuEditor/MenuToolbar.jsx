import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Button from "../ui/Button";
import SearchField from "../ui/SearchField";
import MenuToolsButton from "./MenuToolsButton";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {number} props.categoryCount
 * @param {string} [props.defaultCategory] The initial category of a new item.
 * @param {string} props.searchText
 * @param {(text: string) => void} props.onSearchTextChange
 */
export default function MenuToolbar({
	restaurant,
	categoryCount,
	defaultCategory,
	searchText,
	onSearchTextChange,
}) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	function openNewItem() {
		navigation.navigate("MenuItemEditor", {
			restaurantId: restaurant.id,
			category: defaultCategory,
		});
	}

	return (
		<View style={styles.toolbar}>
			<SearchField
				label="Search the menu"
				placeholder="Search"
				value={searchText}
				onChangeText={onSearchTextChange}
				style={styles.searchField}
			/>
			{restaurant.isOwner && searchText === "" && (
				<>
					<MenuToolsButton restaurant={restaurant} categoryCount={categoryCount} />
					<Button label="Add" aria-label="Add a dish" icon="add" onPress={openNewItem} />
				</>
			)}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		toolbar: {
			flexDirection: "row",
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingTop: spacing.sm,
			paddingBottom: spacing.xs,
		},
		searchField: { flex: 1 },
	});
}
