import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Illustration from "../ui/Illustration";

const MIN_COLUMN_WIDTH = 90;

/**
 * @param {object} props
 * @param {typeof import("../../constants/cuisines").CUISINES} props.cuisines
 * @param {string} [props.selectedId]
 * @param {(cuisineId: string) => void} props.onSelect
 */
export default function CuisineGrid({ cuisines, selectedId, onSelect }) {
	const styles = useThemedStyles(createStyleSheet);
	const { width, fontScale } = useWindowDimensions();
	const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

	return (
		<View role="radiogroup" style={styles.grid}>
			{cuisines.map(({ id, label, illustration }) => (
				<View key={id} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
					<Card
						role="radio"
						aria-checked={id === selectedId}
						isPadded={false}
						isHighlighted={id === selectedId}
						onPress={() => onSelect(id)}
						style={[styles.tile, id === selectedId && styles.selectedTile]}
					>
						<Illustration name={illustration} />
						<AppText variant="label" align="center">
							{label}
						</AppText>
					</Card>
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ spacing, tones }) {
	return StyleSheet.create({
		grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
		cell: { padding: spacing.xs },
		tile: { flexGrow: 1, alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
		selectedTile: { backgroundColor: tones.accent.tint },
	});
}
