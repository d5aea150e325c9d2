import { useState } from "react";

import { useAccountQuery } from "../../hooks/useAccount";
import { formatParticipantCounts, listVisibleParticipants } from "../../utils/runParticipants";
import { isRunFinished } from "../../utils/runSummary";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import ParticipantRow from "./ParticipantRow";

const MAX_UNCOLLAPSED_ROW_COUNT = 8;
const COLLAPSED_ROW_COUNT = 6;

/** @param {{run: import("../../services/api/schema").RunResponse}} props */
export default function ParticipantList({ run }) {
	const account = useAccountQuery().data;
	const [isExpanded, setIsExpanded] = useState(false);
	const participants = listVisibleParticipants(run, account.id);
	const isCollapsible = participants.length > MAX_UNCOLLAPSED_ROW_COUNT;
	const rows =
		isCollapsible && !isExpanded ? participants.slice(0, COLLAPSED_ROW_COUNT) : participants;
	const caption = isCollapsible ? formatParticipantCounts(run) : "Everyone pays for their own";

	return (
		<>
			{isRunFinished(run) ? (
				<SectionHeader title="Who was in" />
			) : (
				<SectionHeader title="Who's in" caption={caption} />
			)}
			<ListCard>
				{rows.map((participant) => (
					<ParticipantRow
						key={participant.userId}
						participant={participant}
						isRunner={participant.userId === run.runnerId}
						isCurrentUser={participant.userId === account.id}
					/>
				))}
				{isCollapsible && (
					<Button
						label={isExpanded ? "Show fewer" : `Show all ${participants.length}`}
						variant="text"
						aria-expanded={isExpanded}
						onPress={() => setIsExpanded(!isExpanded)}
					/>
				)}
			</ListCard>
		</>
	);
}
