import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import CopyMenuButton from "../menuImport/CopyMenuButton";
import Chip from "../ui/Chip";

/**
 * The owner's actions on the whole menu.
 *
 * @param {object} props
 * @param {{id: string}} props.restaurant
 * @param {number} props.categoryCount
 */
export default function MenuActions({ restaurant, categoryCount }) {
	const restaurantId = restaurant.id;
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.actions}>
			<Chip
				role="button"
				icon="document-text-outline"
				label="Import a file"
				onPress={() => navigation.navigate("MenuImport", { restaurantId })}
			/>
			{categoryCount > 1 && (
				<Chip
					role="button"
					icon="swap-vertical"
					label="Reorder categories"
					onPress={() => navigation.navigate("MenuSort", { restaurantId })}
				/>
			)}
			<CopyMenuButton restaurant={restaurant} isCompact />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
	});
}
