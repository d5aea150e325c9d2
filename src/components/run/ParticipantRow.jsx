import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatParticipantLines, getParticipantStatus } from "../../utils/runParticipants";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import { PARTICIPANT_BADGES } from "./participantBadges";

const RUNNER_BADGE = { tone: "accent", icon: "walk", label: "Runner" };

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RunParticipantResponse} props.participant
 * @param {boolean} props.isRunner
 * @param {boolean} props.isCurrentUser
 */
export default function ParticipantRow({ participant, isRunner, isCurrentUser }) {
	const styles = useThemedStyles(createStyleSheet);
	const status = getParticipantStatus(participant);
	// The runner's badge doesn't show that their order has ended, so its lines are omitted.
	const hasLines = isRunner ? status === "paid" : status !== "choosing";
	const placeholder = isRunner || isCurrentUser ? "Nothing ordered" : "Looking at the menu";

	return (
		// The key replays the animation when the status changes.
		<Animated.View key={status} accessible entering={FadeIn} style={styles.row}>
			<Avatar name={participant.displayName} size={40} />
			<View style={styles.texts}>
				<View style={styles.header}>
					<AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
						{isCurrentUser ? "You" : participant.displayName}
					</AppText>
					<Badge {...(isRunner ? RUNNER_BADGE : PARTICIPANT_BADGES[status])} />
				</View>
				<AppText variant="caption" color="textSecondary">
					{hasLines ? formatParticipantLines(participant.lines) : placeholder}
				</AppText>
			</View>
		</Animated.View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
		texts: { flex: 1 },
		header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		name: { flex: 1 },
	});
}
