import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import IconButton from "../ui/IconButton";
import SectionHeader from "../ui/SectionHeader";

/**
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {import("../../utils/menuLayout").MenuSection} props.section
 * @param {boolean} props.isEditable
 * @param {() => void} props.onEditPress
 */
export default function CategoryHeader({ restaurantId, section, isEditable, onEditPress }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const category = section.title;

	return (
		<SectionHeader
			title={category}
			style={styles.header}
			action={
				isEditable && (
					<View style={styles.actions}>
						{section.menuItems.length > 1 && (
							<IconButton
								icon="swap-vertical"
								color="textSecondary"
								label={`Sort ${category}`}
								onPress={() => navigation.navigate("MenuSort", { restaurantId, category })}
							/>
						)}
						<IconButton
							icon="create-outline"
							color="textSecondary"
							label={`Edit category ${category}`}
							onPress={onEditPress}
						/>
						<IconButton
							icon="add-circle-outline"
							color="accent"
							label={`Add to ${category}`}
							onPress={() => navigation.navigate("MenuItemEditor", { restaurantId, category })}
						/>
					</View>
				)
			}
		/>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		header: { flexWrap: "nowrap", minHeight: sizes.touchTarget, marginTop: spacing.sm },
		actions: { flexDirection: "row", marginRight: -spacing.sm },
	});
}
