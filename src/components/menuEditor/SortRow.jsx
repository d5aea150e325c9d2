import { AccessibilityInfo, StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";

/**
 * @param {object} props
 * @param {string} props.title
 * @param {number} props.index
 * @param {number} props.rowCount
 * @param {(toIndex: number) => void} props.onMove
 */
export default function SortRow({ title, index, rowCount, onMove }) {
	const styles = useThemedStyles(createStyleSheet);

	function moveRow(toIndex) {
		playSelectionHaptic();
		AccessibilityInfo.announceForAccessibility(`${title} is now ${toIndex + 1} of ${rowCount}`);
		onMove(toIndex);
	}

	return (
		<Card isPadded={false} style={styles.row}>
			<AppText variant="bodyStrong" style={styles.title}>
				{title}
			</AppText>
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
			marginBottom: spacing.sm,
			padding: spacing.sm,
		},
		title: { flex: 1, marginLeft: spacing.sm },
	});
}
