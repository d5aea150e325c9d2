import { useState } from "react";

import { useQueueQuery } from "../../hooks/useMerchantQueue";
import { useQueueEntrySheet } from "../../hooks/useQueueEntrySheet";
import { useQueueNotices } from "../../hooks/useQueueNotices";
import QueryBoundary from "../ui/QueryBoundary";
import Skeleton from "../ui/Skeleton";
import MissingEntryView from "./MissingEntryView";
import QueueEntryCard from "./QueueEntryCard";
import QueueEntrySheet from "./QueueEntrySheet";
import QueueNoticeBanner from "./QueueNoticeBanner";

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
	const notices = useQueueNotices();
	const { sheet, openRejectSheet, openDelaySheet, closeSheet } = useQueueEntrySheet();
	const entry = queueQuery.data?.find((candidate) => candidate.pickupCode === pickupCode);
	const [lastMatchedEntry, setLastMatchedEntry] = useState(entry);

	if (entry && entry !== lastMatchedEntry) {
		setLastMatchedEntry(entry);
	}

	return (
		<>
			<QueueNoticeBanner notices={notices} />
			<QueryBoundary query={queueQuery} skeleton={<Skeleton height={180} radius="card" />}>
				{() =>
					entry ? (
						<QueueEntryCard
							entry={entry}
							restaurant={restaurant}
							isHighlighted={false}
							onReject={openRejectSheet}
							onDelay={openDelaySheet}
							onRunAccept={notices.reportFailedCaptures}
							onTransitionError={notices.reportTransitionError}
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
			<QueueEntrySheet
				sheet={sheet}
				onClose={closeSheet}
				onConflict={notices.reportTransitionError}
			/>
		</>
	);
}
