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
 * @param {string[]} [props.selectedIds]
 * @param {number} [props.maxSelectedCount] Above 1, the tiles are checkboxes.
 * @param {(cuisineId: string) => void} props.onSelect
 */
export default function CuisineGrid({
	maxRowCount = Infinity,
	selectedIds = [],
	maxSelectedCount = 1,
	onSelect,
}) {
	const { thumbnailColors } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { width, fontScale } = useWindowDimensions();
	const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
	const isMultiSelect = maxSelectedCount > 1;

	function renderCuisine({ id, label, illustration }, index) {
		const isSelected = selectedIds.includes(id);
		const isDisabled = isMultiSelect && !isSelected && selectedIds.length >= maxSelectedCount;
		const backgroundColor = thumbnailColors[index % thumbnailColors.length];
		return (
			<AppPressable
				key={id}
				role={isMultiSelect ? "checkbox" : "radio"}
				aria-checked={isSelected}
				disabled={isDisabled}
				onPress={() => onSelect(id)}
				style={[
					styles.cell,
					isDisabled && styles.disabled,
					{ width: `${Math.floor(100 / columnCount)}%` },
				]}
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
		<View role={isMultiSelect ? "group" : "radiogroup"} style={styles.grid}>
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
		disabled: { opacity: 0.45 },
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
