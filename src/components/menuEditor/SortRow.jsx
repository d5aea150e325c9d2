import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {number} props.index
 * @param {number} props.rowCount
 * @param {boolean} props.isHighlighted
 * @param {(toIndex: number) => void} props.onMove
 */
export default function SortRow({ title, subtitle, index, rowCount, isHighlighted, onMove }) {
	const styles = useThemedStyles(createStyleSheet);

	function moveRow(toIndex) {
		playSelectionHaptic();
		AccessibilityInfo.announceForAccessibility(`${title} is now ${toIndex + 1} of ${rowCount}`);
		onMove(toIndex);
	}

	return (
		<Card isPadded={false} isHighlighted={isHighlighted} style={styles.row}>
			<AppText variant="heading" color="accent" align="center" style={styles.position}>
				{index + 1}
			</AppText>
			<View style={styles.texts}>
				<AppText variant="bodyStrong">{title}</AppText>
				<AppText variant="caption" color="textSecondary">
					{subtitle}
				</AppText>
			</View>
			<IconButton
				icon="push-outline"
				color="textSecondary"
				label={`Move ${title} to the top`}
				disabled={index === 0}
				onPress={() => moveRow(0)}
			/>
			<IconButton
				icon="arrow-up"
				label={`Move ${title} up`}
				disabled={index === 0}
				onPress={() => moveRow(index - 1)}
			/>
			<IconButton
				icon="arrow-down"
				label={`Move ${title} down`}
				disabled={index === rowCount - 1}
				onPress={() => moveRow(index + 1)}
			/>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			padding: spacing.sm,
			paddingRight: spacing.xs,
		},
		position: { minWidth: spacing.xxxl },
		texts: { flex: 1, marginLeft: spacing.xs },
	});
}
