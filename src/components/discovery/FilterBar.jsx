import { useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Chip from "../ui/Chip";
import CuisineSheet from "./CuisineSheet";
import RadiusChip from "./RadiusChip";

/**
 * A scrolling row of filter chips, with page margins.
 *
 * @param {object} props
 * @param {import("../../utils/restaurantFilters").RestaurantFilters} props.filters
 * @param {(changes: object) => void} props.onChange
 * @param {boolean} [props.hasCuisineChip]
 */
export default function FilterBar({ filters, onChange, hasCuisineChip = true, style }) {
	const styles = useThemedStyles(createStyleSheet);
	const [isCuisineSheetVisible, setIsCuisineSheetVisible] = useState(false);
	const { radius, cuisine, openNow, favoritesOnly } = filters;

	function toggleFilter(name) {
		onChange({ [name]: filters[name] ? undefined : true });
	}

	function openCuisineSheet() {
		Keyboard.dismiss();
		setIsCuisineSheetVisible(true);
	}

	return (
		<View style={style}>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.chips}
			>
				<RadiusChip radiusMeters={radius} onChange={(value) => onChange({ radius: value })} />
				{hasCuisineChip && (
					<Chip
						role="button"
						label={cuisine ? getCuisine(cuisine).label : "Cuisine"}
						isSelected={Boolean(cuisine)}
						onPress={openCuisineSheet}
					/>
				)}
				<Chip label="Open now" isSelected={openNow} onPress={() => toggleFilter("openNow")} />
				<Chip
					label="Favourites"
					isSelected={favoritesOnly}
					onPress={() => toggleFilter("favoritesOnly")}
				/>
			</ScrollView>
			{hasCuisineChip && (
				<CuisineSheet
					isVisible={isCuisineSheetVisible}
					cuisineId={cuisine}
					onChange={(value) => onChange({ cuisine: value })}
					onClose={() => setIsCuisineSheetVisible(false)}
				/>
			)}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
	});
}
