import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatShortName } from "../../utils/formatShortName";
import { formatRunOrderCount } from "../../utils/queueRuns";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/**
 * Marks entry as a run, with its order count and its runner.
 *
 * @param {{entry: import("../../services/api/schema").QueueEntry}} props
 */
export default function RunEntryHeader({ entry }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View accessible style={styles.header}>
			<Icon name="people" size={16} color="info" />
			<AppText variant="captionStrong" color="info">
				{`Run · ${formatRunOrderCount(entry.runOrders)}`}
			</AppText>
			<AppText variant="captionStrong" color="info" align="right" style={styles.runnerName}>
				{`${formatShortName(entry.customerName)} collects`}
			</AppText>
		</View>
	);
}

function createStyleSheet({ spacing, tones }) {
	return StyleSheet.create({
		header: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.md,
			paddingVertical: spacing.xs,
			backgroundColor: tones.info.tint,
		},
		runnerName: { flex: 1 },
	});
}
