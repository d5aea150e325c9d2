import { useState } from "react";

import { useQueueQuery } from "../../hooks/useMerchantQueue";
import { useQueueEntrySheet } from "../../hooks/useQueueEntrySheet";
import QueryBoundary from "../ui/QueryBoundary";
import Skeleton from "../ui/Skeleton";
import MissingEntryView from "./MissingEntryView";
import QueueEntryCard from "./QueueEntryCard";
import QueueEntrySheet from "./QueueEntrySheet";

/**
 * The queue entry that has pickupCode, with its actions.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {string} props.pickupCode
 * @param {() => void} props.onReset
 */
export default function OrderLookupResult({ restaurant, pickupCode, onReset }) {
	const queueQuery = useQueueQuery(restaurant.id);
	const { sheet, openRejectSheet, openDelaySheet, closeSheet } = useQueueEntrySheet();
	const entry = queueQuery.data?.find((candidate) => candidate.pickupCode === pickupCode);
	const [lastMatchedEntry, setLastMatchedEntry] = useState(entry);

	if (entry && entry !== lastMatchedEntry) {
		setLastMatchedEntry(entry);
	}

	return (
		<>
			<QueryBoundary query={queueQuery} skeleton={<Skeleton height={180} radius="card" />}>
				{() =>
					entry ? (
						<QueueEntryCard
							entry={entry}
							restaurant={restaurant}
							isHighlighted={false}
							onReject={openRejectSheet}
							onDelay={openDelaySheet}
						/>
					) : (
						<MissingEntryView
							pickupCode={pickupCode}
							removedEntry={lastMatchedEntry}
							onReset={onReset}
						/>
					)
				}
			</QueryBoundary>
			<QueueEntrySheet sheet={sheet} timeZone={restaurant.timeZone} onClose={closeSheet} />
		</>
	);
}
