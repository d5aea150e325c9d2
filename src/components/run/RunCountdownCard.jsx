import { StyleSheet, View } from "react-native";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describeOpenRun } from "../../utils/runStatus";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import AccentTint from "./AccentTint";
import CountdownRing from "./CountdownRing";

/** @param {{run: import("../../services/api/schema").RunResponse, hasCutoffPassed: boolean}} props */
export default function RunCountdownCard({ run, hasCutoffPassed }) {
	const styles = useThemedStyles(createStyleSheet);
	const isCompact = useIsCompactLayout();

	const details = (
		<>
			<AppText variant="caption" color="textSecondary">
				{describeOpenRun(run, hasCutoffPassed)}
			</AppText>
			{run.isRunner && run.runnerPoints > 0 && (
				<Badge tone="accent" icon="sparkles" label={`You'll earn ${run.runnerPoints} points`} />
			)}
			{!run.isRunner && run.hasOrdered && (
				<Badge tone="success" icon="checkmark" label="You're in" />
			)}
		</>
	);

	return (
		<Card style={styles.card}>
			<AccentTint />
			<View style={styles.row}>
				<CountdownRing startAt={run.createdAt} endAt={run.cutoffAt} />
				<View style={styles.texts}>
					<AppText role="heading" variant="heading" numberOfLines={3}>
						{run.restaurant.name}
					</AppText>
					{!isCompact && details}
				</View>
			</View>
			{isCompact && details}
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm, padding: spacing.md },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
		texts: { flex: 1, gap: spacing.xs },
	});
}
