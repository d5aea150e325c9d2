import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CUISINES } from "../../constants/cuisines";
import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Illustration from "../ui/Illustration";

const MIN_COLUMN_WIDTH = 90;

/**
 * @param {object} props
 * @param {number} [props.maxRowCount]
 * @param {string} [props.selectedId]
 * @param {(cuisineId: string) => void} props.onSelect
 */
export default function CuisineGrid({ maxRowCount = Infinity, selectedId, onSelect }) {
	const { thumbnailColors } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { width, fontScale } = useWindowDimensions();
	const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

	function renderCuisine({ id, label, illustration }, index) {
		const isSelected = id === selectedId;
		const backgroundColor = thumbnailColors[index % thumbnailColors.length];
		return (
			<AppPressable
				key={id}
				role="radio"
				aria-checked={isSelected}
				onPress={() => onSelect(id)}
				style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
			>
				<View style={[styles.tile, { backgroundColor }, isSelected && styles.selectedTile]}>
					<Illustration name={illustration} size={44} />
				</View>
				<AppText variant="label" color={isSelected ? "accent" : "text"} align="center">
					{label}
				</AppText>
			</AppPressable>
		);
	}

	return (
		<View role="radiogroup" style={styles.grid}>
			{CUISINES.slice(0, maxRowCount * columnCount).map(renderCuisine)}
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		grid: {
			flexDirection: "row",
			flexWrap: "wrap",
			rowGap: spacing.sm,
			marginHorizontal: -spacing.xs,
		},
		cell: { gap: spacing.xs },
		tile: {
			alignItems: "center",
			justifyContent: "center",
			height: 60,
			marginHorizontal: spacing.xs,
			borderRadius: radii.card,
		},
		selectedTile: { borderWidth: 2, borderColor: colors.accent },
	});
}
