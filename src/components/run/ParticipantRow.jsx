import Animated, { FadeIn } from "react-native-reanimated";

import { formatParticipantLines, getParticipantStatus } from "../../utils/runParticipants";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import ListRow from "../ui/ListRow";
import { PARTICIPANT_BADGES } from "./participantBadges";

const RUNNER_BADGE = { tone: "accent", icon: "walk", label: "Runner" };

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RunParticipantResponse} props.participant
 * @param {boolean} props.isRunner
 * @param {boolean} props.isCurrentUser
 */
export default function ParticipantRow({ participant, isRunner, isCurrentUser }) {
	const status = getParticipantStatus(participant);
	// The runner's badge doesn't show that their order has ended, so its lines are omitted.
	const hasLines = isRunner ? status === "paid" : status !== "choosing";
	const placeholder = isRunner ? "Nothing ordered" : "Looking at the menu";

	return (
		// The key replays the animation when the status changes.
		<Animated.View key={status} entering={FadeIn}>
			<ListRow
				accessible
				title={isCurrentUser ? "You" : participant.displayName}
				subtitle={hasLines ? formatParticipantLines(participant.lines) : placeholder}
				leading={<Avatar name={participant.displayName} />}
				trailing={<Badge {...(isRunner ? RUNNER_BADGE : PARTICIPANT_BADGES[status])} />}
			/>
		</Animated.View>
	);
}
