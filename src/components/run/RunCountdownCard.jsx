import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describeOpenRun } from "../../utils/runStatus";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import AccentTint from "./AccentTint";
import CountdownRing from "./CountdownRing";

// Scaled by the font scale, it wraps the texts below the ring before their badge is truncated.
const MIN_TEXT_WIDTH = 160;

/** @param {{run: import("../../services/api/schema").RunResponse, hasCutoffPassed: boolean}} props */
export default function RunCountdownCard({ run, hasCutoffPassed }) {
	const styles = useThemedStyles(createStyleSheet);
	const { fontScale } = useWindowDimensions();

	return (
		<Card style={styles.card}>
			<AccentTint />
			<CountdownRing startAt={run.createdAt} endAt={run.cutoffAt} />
			<View style={[styles.texts, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
				<AppText role="heading" variant="heading" numberOfLines={3}>
					{run.restaurant.name}
				</AppText>
				<AppText variant="caption" color="textSecondary">
					{describeOpenRun(run, hasCutoffPassed)}
				</AppText>
				{run.isRunner && run.runnerPoints > 0 && (
					<Badge tone="accent" icon="sparkles" label={`You'll earn ${run.runnerPoints} points`} />
				)}
				{!run.isRunner && run.hasOrdered && (
					<Badge tone="success" icon="checkmark" label="You're in" />
				)}
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			gap: spacing.lg,
			paddingRight: spacing.sm,
		},
		texts: { flex: 1, gap: spacing.xs },
	});
}
