import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatShortName } from "../../utils/formatShortName";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import QueueEntryActions from "./QueueEntryActions";
import QueueEntryLine from "./QueueEntryLine";
import QueueEntryTimer from "./QueueEntryTimer";
import RunEntryHeader from "./RunEntryHeader";
import RunOrderList from "./RunOrderList";

/**
 * One order or run as the kitchen reads it. Other props go to QueueEntryActions.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.entry
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {boolean} props.isHighlighted
 * @param {(target: object) => void} props.onReject
 */
function QueueEntryCard({ entry, restaurant, isHighlighted, onReject, ...actionProps }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card testID="queue-entry" isPadded={false} isHighlighted={isHighlighted}>
			<View style={styles.header}>
				<View style={styles.identity}>
					<AppText role="heading" variant="code">
						{entry.pickupCode}
					</AppText>
					{!entry.runId && (
						<AppText color="textSecondary" numberOfLines={1} style={styles.customerName}>
							{formatShortName(entry.customerName)}
						</AppText>
					)}
				</View>
				<QueueEntryTimer entry={entry} timeZone={restaurant.timeZone} />
			</View>
			{entry.runId ? <RunEntryHeader entry={entry} /> : <Divider />}
			<View style={styles.body}>
				{entry.lines.map((line, index) => (
					<QueueEntryLine key={index} line={line} />
				))}
				{entry.runId && <RunOrderList entry={entry} onReject={onReject} />}
				<QueueEntryActions
					entry={entry}
					defaultPrepMinutes={restaurant.prepMinutesDefault}
					onReject={onReject}
					{...actionProps}
				/>
			</View>
		</Card>
	);
}

export default memo(QueueEntryCard);

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "space-between",
			gap: spacing.xs,
			padding: spacing.md,
			paddingBottom: spacing.sm,
		},
		identity: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.sm },
		customerName: { flexShrink: 1 },
		body: { gap: spacing.md, padding: spacing.md },
	});
}
