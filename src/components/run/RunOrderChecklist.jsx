import { useRunChecklistStore } from "../../stores/useRunChecklistStore";
import {
	filterByStatus,
	formatParticipantLines,
	getParticipantStatus,
} from "../../utils/runParticipants";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import OptionRow from "../ui/OptionRow";
import SectionHeader from "../ui/SectionHeader";
import { PARTICIPANT_BADGES } from "./participantBadges";

/**
 * A checkbox for each order to collect, sorted by name, and then the orders that have ended.
 *
 * @param {{run: import("../../services/api/schema").RunResponse}} props
 */
export default function RunOrderChecklist({ run }) {
	const { checkedKeys, toggleKey } = useRunChecklistStore();
	const getKey = ({ userId }) => `${run.id}:${userId}`;
	const isChecked = (participant) => checkedKeys.includes(getKey(participant));
	const formatName = ({ userId, displayName }) =>
		userId === run.runnerId ? `${displayName} (you)` : displayName;

	const paidParticipants = filterByStatus(run.participants, "paid").sort((first, second) =>
		first.displayName.localeCompare(second.displayName),
	);
	const excludedParticipants = run.participants.filter(
		(participant) => participant.orderState && !paidParticipants.includes(participant),
	);
	const checkedCount = paidParticipants.filter(isChecked).length;

	return (
		<>
			<SectionHeader
				title="Bags"
				caption={`${checkedCount} of ${paidParticipants.length} checked`}
			/>
			<ListCard>
				{paidParticipants.map((participant) => (
					<OptionRow
						key={participant.userId}
						role="checkbox"
						label={formatName(participant)}
						description={formatParticipantLines(participant.lines)}
						isSelected={isChecked(participant)}
						onPress={() => toggleKey(getKey(participant))}
					/>
				))}
				{excludedParticipants.map((participant) => (
					<ListRow
						key={participant.userId}
						accessible
						title={formatName(participant)}
						subtitle="No bag to collect"
						leading={<Icon name="remove-circle-outline" size={22} color="textSecondary" />}
						trailing={<Badge {...PARTICIPANT_BADGES[getParticipantStatus(participant)]} />}
					/>
				))}
			</ListCard>
		</>
	);
}
