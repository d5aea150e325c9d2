import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useHasPassed } from "../../hooks/useHasPassed";
import { useNow } from "../../hooks/useNow";
import { useRunOrdering } from "../../hooks/useRunOrdering";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatJoinedCount, formatRunTitle, isUserInvolved } from "../../utils/runSummary";
import { formatCountdown } from "../../utils/time";
import ConfirmDialog from "../modals/ConfirmDialog";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import AccentTint from "./AccentTint";

const COUNTDOWN_INTERVAL_MS = 1_000;
const CLOSED_STATUSES = {
	open: { color: "accent", label: "Closing" },
	sent: { color: "info", label: "Order sent" },
	ready: { color: "success", label: "Ready" },
};

/**
 * An unfinished run. A press opens RunDetail, and its button opens the restaurant's menu.
 *
 * @param {{run: import("../../services/api/schema").RunSummary}} props
 */
export default function RunCard({ run }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const ordering = useRunOrdering(run);
	const hasCutoffPassed = useHasPassed(run.cutoffAt);
	const isJoinable = run.state === "open" && !hasCutoffPassed;
	const hasOrderButton = isJoinable && !isUserInvolved(run);

	return (
		<Card isPadded={false} isHighlighted={isJoinable} style={styles.card}>
			{isJoinable && <AccentTint />}
			<AppPressable
				onPress={() => navigation.navigate("RunDetail", { runId: run.id })}
				style={styles.summary}
			>
				<Avatar name={run.runnerName ?? run.restaurant.name} />
				<View style={styles.texts}>
					<AppText variant="bodyStrong" numberOfLines={3}>
						{formatRunTitle(run)}
					</AppText>
					<AppText variant="caption" color="textSecondary">
						{isJoinable ? <RemainingTime run={run} /> : <ClosedStatus run={run} />}
						{run.joinedCount > 0 && ` · ${formatJoinedCount(run)}`}
					</AppText>
				</View>
				{!hasOrderButton && <StateIndicator run={run} isJoinable={isJoinable} />}
			</AppPressable>
			{hasOrderButton && (
				<Button
					label={run.hasJoined ? "Order" : "Join"}
					size="small"
					requiresConnection
					isLoading={ordering.isPending}
					onPress={ordering.openMenu}
					style={styles.orderButton}
				/>
			)}
			{ordering.dialogProps && <ConfirmDialog {...ordering.dialogProps} />}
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

function ClosedStatus({ run }) {
	const { color, label } = CLOSED_STATUSES[run.state];

	return (
		<AppText variant="captionStrong" color={color}>
			{label}
		</AppText>
	);
}

function StateIndicator({ run, isJoinable }) {
	if (isJoinable && !run.isRunner) {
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
		orderButton: { marginRight: spacing.md },
	});
}
