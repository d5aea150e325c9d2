import { formatItemCount } from "../../utils/orderLines";
import { aggregateLines, formatRunOrderCount } from "../../utils/queueRuns";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import QueueEntryLine from "./QueueEntryLine";

/**
 * The total of each menu item in a run, and the toggle for the list of its orders.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RunOrder[]} props.runOrders
 * @param {boolean} props.isExpanded
 * @param {() => void} props.onToggle
 */
export default function RunSummary({ runOrders, isExpanded, onToggle }) {
	const totals = aggregateLines(runOrders);
	const ordersWithNotes = runOrders.filter(({ lines }) => lines.some(({ note }) => note));

	return (
		<>
			<AppText variant="overline" color="textSecondary">
				{formatItemCount(totals)} in all
			</AppText>
			{totals.map((line) => (
				<QueueEntryLine key={line.menuItemId} line={line} />
			))}
			{ordersWithNotes.length > 0 && (
				<Badge
					label={`${formatRunOrderCount(ordersWithNotes)} with a note to read`}
					tone="danger"
					icon="chatbubble"
				/>
			)}
			<Button
				label={isExpanded ? "Hide the bags" : `Show all ${formatRunOrderCount(runOrders)}`}
				icon={isExpanded ? "chevron-up" : "chevron-down"}
				aria-expanded={isExpanded}
				variant="secondary"
				size="small"
				onPress={onToggle}
			/>
		</>
	);
}
