import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";

const MAX_FONT_SCALE = 1.3;

/**
 * The initial of a weekday in a circle, which is filled if `isSelected`.
 *
 * @param {{name: string, size: number, isSelected: boolean}} props
 */
export default function WeekdayMarker({ name, size, isSelected }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={[styles.marker, isSelected && styles.selected, { width: size, height: size }]}>
			<AppText
				variant="captionStrong"
				color={isSelected ? "background" : "textSecondary"}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
			>
				{name[0]}
			</AppText>
		</View>
	);
}

function createStyleSheet({ colors, radii }) {
	return StyleSheet.create({
		marker: {
			alignItems: "center",
			justifyContent: "center",
			borderWidth: 1,
			borderColor: colors.controlOutline,
			borderRadius: radii.pill,
		},
		selected: { borderColor: colors.perk, backgroundColor: colors.perk },
	});
}
