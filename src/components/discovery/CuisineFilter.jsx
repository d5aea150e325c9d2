import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { CUISINES } from "../../constants/cuisines";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Illustration from "../ui/Illustration";

// The half-visible chip shows that the row scrolls.
const VISIBLE_CHIP_COUNT = 5.65;
const MAX_CHIP_WIDTH = 88;

/**
 * A row of illustrated cuisines that extends through the page margins.
 *
 * @param {object} props
 * @param {string} [props.cuisineId]
 * @param {(cuisineId?: string) => void} props.onChange Pressing the selected cuisine clears it.
 */
export default function CuisineFilter({ cuisineId, onChange }) {
	const styles = useThemedStyles(createStyleSheet);
	const { width: windowWidth } = useWindowDimensions();
	const chipWidth = Math.min(windowWidth / VISIBLE_CHIP_COUNT, MAX_CHIP_WIDTH);

	function toggleCuisine(pressedId) {
		playSelectionHaptic();
		onChange(pressedId === cuisineId ? undefined : pressedId);
	}

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.scrollView}
			contentContainerStyle={styles.chips}
		>
			{CUISINES.map(({ id, label, illustration }) => {
				const isSelected = id === cuisineId;
				return (
					<AppPressable
						key={id}
						role="checkbox"
						aria-label={label}
						aria-checked={isSelected}
						onPress={() => toggleCuisine(id)}
						style={[styles.chip, { minWidth: chipWidth }]}
					>
						<View style={[styles.circle, isSelected && styles.selectedCircle]}>
							<Illustration name={illustration} />
						</View>
						<AppText variant="label" color={isSelected ? "accent" : "text"}>
							{label}
						</AppText>
					</AppPressable>
				);
			})}
		</ScrollView>
	);
}

function createStyleSheet({ colors, radii, spacing, tones }) {
	return StyleSheet.create({
		scrollView: { marginHorizontal: -spacing.page },
		chips: { paddingHorizontal: spacing.sm },
		chip: { alignItems: "center", gap: 2, paddingHorizontal: 5 },
		circle: {
			padding: 6,
			borderWidth: 1,
			borderColor: "transparent",
			borderRadius: radii.pill,
		},
		selectedCircle: { borderColor: colors.accentBorder, backgroundColor: tones.accent.tint },
	});
}
