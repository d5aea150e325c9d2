import { StyleSheet } from "react-native";

import { getCustomerName, getOrderOutcome } from "../../utils/orderHistory";
import { toZonedMoment } from "../../utils/time";
import QueueEntryLine from "../queue/QueueEntryLine";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import ListRow from "../ui/ListRow";
import HistoryOrderAmounts from "./HistoryOrderAmounts";
import HistoryOrderTimes from "./HistoryOrderTimes";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").HistoryOrder} props.order
 * @param {string} props.timeZone
 */
export default function HistoryOrderDetails({ order, timeZone }) {
	const { label, tone, explanation } = getOrderOutcome(order);
	const customerName = getCustomerName(order);
	const dateText = toZonedMoment(order.dueAt, timeZone).format("ddd, MMM D, YYYY");

	return (
		<>
			<ListRow
				accessible
				leading={<Avatar name={customerName} size={40} />}
				title={customerName}
				subtitle={order.runId ? `${dateText} · Team run` : dateText}
				trailing={<Badge label={label} tone={tone} />}
				style={styles.customer}
			/>
			{explanation && <AppText>{explanation}</AppText>}
			<HistoryOrderTimes order={order} timeZone={timeZone} />
			{order.lines.map((line, index) => (
				<QueueEntryLine key={index} line={line} />
			))}
			{order.amounts && (
				<HistoryOrderAmounts amounts={order.amounts} wasCharged={order.acceptedAt !== null} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	customer: { paddingVertical: 0 },
});
