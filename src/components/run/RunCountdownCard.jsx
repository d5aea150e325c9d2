import { StyleSheet, View } from "react-native";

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

	return (
		<Card style={styles.card}>
			<AccentTint />
			<CountdownRing startAt={run.createdAt} endAt={run.cutoffAt} />
			<View style={styles.texts}>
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
		card: { flexDirection: "row", alignItems: "center", gap: spacing.lg, paddingRight: spacing.sm },
		texts: { flex: 1, gap: spacing.xs },
	});
}
