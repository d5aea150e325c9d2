import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";

import { hasLocalTransition } from "../../hooks/useMerchantQueue";
import { formatTargetName } from "../../utils/queueMessages";
import EmptyStateView from "../ui/EmptyStateView";

/**
 * Explains why no queue entry has pickupCode.
 *
 * @param {object} props
 * @param {string} props.pickupCode
 * @param {import("../../services/api/schema").QueueEntry} [props.removedEntry] An earlier match.
 * @param {() => void} props.onReset
 */
export default function MissingEntryView({ pickupCode, removedEntry, onReset }) {
	const navigation = useNavigation();
	const queryClient = useQueryClient();

	if (removedEntry && hasLocalTransition(queryClient, removedEntry.id, "collect")) {
		return (
			<EmptyStateView
				illustration="check-mark-button"
				title="Collected"
				message={`That's ${formatTargetName(removedEntry)} handed over.`}
				actionLabel="Find another order"
				onAction={onReset}
			/>
		);
	}
	return (
		<EmptyStateView
			illustration="magnifying-glass-tilted-left"
			title={`${pickupCode} ${removedEntry ? "has left" : "isn't in"} the queue`}
			message="Collected, cancelled and rejected orders are in the history."
			actionLabel="Look in the history"
			onAction={() => navigation.navigate("OrderHistory", { pickupCode })}
		/>
	);
}
