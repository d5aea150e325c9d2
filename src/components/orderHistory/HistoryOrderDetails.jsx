import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getCustomerName, getOrderOutcome, listOrderTimes } from "../../utils/orderHistory";
import { toZonedMoment } from "../../utils/time";
import QueueEntryLine from "../queue/QueueEntryLine";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Banner from "../ui/Banner";
import Divider from "../ui/Divider";
import ListRow from "../ui/ListRow";
import HistoryOrderAmounts from "./HistoryOrderAmounts";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").HistoryOrder} props.order
 * @param {string} props.timeZone
 */
export default function HistoryOrderDetails({ order, timeZone }) {
	const styles = useThemedStyles(createStyleSheet);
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
			/>
			{explanation && <Banner tone="neutral" icon="information-circle" message={explanation} />}
			{order.lines.map((line, index) => (
				<QueueEntryLine key={index} line={line} />
			))}
			<Divider />
			<View style={styles.times}>
				{listOrderTimes(order, timeZone).map((time) => (
					<View key={time.label} accessible>
						<AppText variant="caption" color="textSecondary">
							{time.label}
						</AppText>
						<AppText variant="captionStrong">{time.text}</AppText>
					</View>
				))}
			</View>
			{order.amounts && (
				<HistoryOrderAmounts amounts={order.amounts} wasCharged={order.acceptedAt !== null} />
			)}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		times: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, rowGap: spacing.sm },
	});
}
