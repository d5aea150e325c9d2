import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useHasPassed } from "../../hooks/useHasPassed";
import { useNow } from "../../hooks/useNow";
import { useJoinRunMutation } from "../../hooks/useRuns";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showErrorToast } from "../../services/showErrorToast";
import { CLOSED_RUN_BADGES, formatJoinedCount, formatRunTitle } from "../../utils/runSummary";
import { formatCountdown, formatDay } from "../../utils/time";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import AccentTint from "./AccentTint";

const COUNTDOWN_INTERVAL_MS = 1_000;
const DATE_INTERVAL_MS = 60_000;

/**
 * A run in any state. A press opens RunDetail; Join also shows the user there as choosing.
 *
 * @param {{run: import("../../services/api/schema").RunSummary}} props
 */
export default function RunCard({ run }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const joinMutation = useJoinRunMutation();
	const hasCutoffPassed = useHasPassed(run.cutoffAt);
	const isJoinable = run.state === "open" && !hasCutoffPassed;
	const hasJoinButton = isJoinable && !run.hasJoined;

	function openRun() {
		navigation.navigate("RunDetail", { runId: run.id });
	}

	function joinAndOpenRun() {
		joinMutation.mutate(run.id, {
			onError: (error) => showErrorToast("Couldn't join", error),
		});
		openRun();
	}

	return (
		<Card isPadded={false} isHighlighted={isJoinable} style={styles.card}>
			{isJoinable && <AccentTint />}
			<AppPressable onPress={openRun} style={styles.summary}>
				<Avatar name={run.runnerName ?? run.restaurant.name} />
				<View style={styles.texts}>
					<AppText variant="bodyStrong" numberOfLines={3}>
						{formatRunTitle(run)}
					</AppText>
					<AppText variant="caption" color="textSecondary">
						{isJoinable ? <RemainingTime run={run} /> : <RunDate run={run} />}
						{` · ${formatJoinedCount(run)}`}
					</AppText>
				</View>
				{!hasJoinButton && <StateIndicator run={run} isJoinable={isJoinable} />}
			</AppPressable>
			{hasJoinButton && (
				<Button
					label="Join"
					size="small"
					requiresConnection
					onPress={joinAndOpenRun}
					style={styles.joinButton}
				/>
			)}
		</Card>
	);
}

function RemainingTime({ run }) {
	const styles = useThemedStyles(createStyleSheet);
	const remainingMs = Date.parse(run.cutoffAt) - useNow(COUNTDOWN_INTERVAL_MS);

	return (
		<AppText variant="captionStrong" color="accent" style={styles.countdown}>
			{formatCountdown(remainingMs)} left
		</AppText>
	);
}

function RunDate({ run }) {
	return formatDay(run.createdAt, run.restaurant.timeZone, useNow(DATE_INTERVAL_MS));
}

function StateIndicator({ run, isJoinable }) {
	if (!isJoinable) {
		return <Badge {...CLOSED_RUN_BADGES[run.state]} />;
	}
	if (run.hasOrdered && !run.isRunner) {
		return <Badge tone="success" icon="checkmark" label="You're in" />;
	}
	return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { flexDirection: "row", alignItems: "center" },
		summary: {
			flex: 1,
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.md,
		},
		texts: { flex: 1, gap: 2 },
		countdown: { fontVariant: ["tabular-nums"] },
		joinButton: { marginRight: spacing.md },
	});
}
