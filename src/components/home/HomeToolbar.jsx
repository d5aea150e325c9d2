import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { SEARCH_PLACEHOLDER } from "../search/searchPlaceholder";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";

/**
 * A button in the shape of a field, which opens Search, and the toggle between list and map.
 *
 * @param {object} props
 * @param {boolean} props.isMapVisible
 * @param {() => void} props.onToggleMap
 */
export default function HomeToolbar({ isMapVisible, onToggleMap }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.toolbar}>
			<AppPressable
				aria-label={`Search ${SEARCH_PLACEHOLDER.toLowerCase()}`}
				onPress={() => navigation.navigate("Search")}
				style={[styles.control, styles.searchButton]}
			>
				<Icon name="search" color="textSecondary" />
				<AppText
					color="textSecondary"
					numberOfLines={1}
					maxFontSizeMultiplier={1.15}
					style={styles.placeholder}
				>
					{SEARCH_PLACEHOLDER}
				</AppText>
			</AppPressable>
			<IconButton
				icon={isMapVisible ? "list" : "map-outline"}
				label={isMapVisible ? "Show list" : "Show map"}
				onPress={onToggleMap}
				style={styles.control}
			/>
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		toolbar: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingBottom: spacing.xs,
		},
		control: {
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		searchButton: {
			flex: 1,
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: sizes.touchTarget,
			paddingHorizontal: spacing.md,
		},
		placeholder: { flex: 1 },
	});
}
