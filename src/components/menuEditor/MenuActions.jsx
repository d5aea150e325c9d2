import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Chip from "../ui/Chip";

/**
 * The owner's actions on the whole menu.
 *
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {number} props.categoryCount
 */
export default function MenuActions({ restaurantId, categoryCount }) {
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
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
	});
}
