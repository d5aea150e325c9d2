import { useQueueQuery } from "../../hooks/useMerchantQueue";
import { formatShortName } from "../../utils/formatShortName";
import { formatItemCount } from "../../utils/orderLines";
import { formatRunOrderCount } from "../../utils/queueRuns";
import { selectEntriesByState } from "../../utils/queueTiming";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import { QUEUE_SECTIONS } from "./queueSections";

/**
 * The entries whose pickup code starts with codePrefix or, if that is empty, the ready entries.
 *
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {string} props.codePrefix
 * @param {(pickupCode: string) => void} props.onSelect
 */
export default function OrderLookupSuggestions({ restaurantId, codePrefix, onSelect }) {
	const { data: entries = [] } = useQueueQuery(restaurantId);
	const suggestedEntries = codePrefix
		? entries.filter(({ pickupCode }) => pickupCode.startsWith(codePrefix))
		: selectEntriesByState(entries, "ready");

	if (suggestedEntries.length === 0) {
		return codePrefix ? (
			<AppText color="textSecondary">No match in the queue so far.</AppText>
		) : null;
	}
	return (
		<>
			<SectionHeader title={codePrefix ? "In the queue" : "Waiting for pickup"} />
			<ListCard>
				{suggestedEntries.map((entry) => (
					<ListRow
						key={entry.id}
						leading={<AppText variant="code">{entry.pickupCode}</AppText>}
						title={formatShortName(entry.customerName)}
						subtitle={describeEntry(entry)}
						onPress={() => onSelect(entry.pickupCode)}
					/>
				))}
			</ListCard>
		</>
	);
}

function describeEntry({ state, runId, runOrders, lines }) {
	const sizeText = runId ? formatRunOrderCount(runOrders) : formatItemCount(lines);
	return `${QUEUE_SECTIONS[state].title} · ${sizeText}`;
}
