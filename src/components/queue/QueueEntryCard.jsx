import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatShortName } from "../../utils/formatShortName";
import { formatRunOrderCount } from "../../utils/queueRuns";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import QueueEntryActions from "./QueueEntryActions";
import QueueEntryLine from "./QueueEntryLine";
import QueueEntryTimer from "./QueueEntryTimer";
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
	const shortName = formatShortName(entry.customerName);

	return (
		<Card testID="queue-entry" isPadded={false} isHighlighted={isHighlighted}>
			<View style={styles.header}>
				<View style={[styles.identity, entry.runId && styles.runIdentity]}>
					<AppText role="heading" variant="code">
						{entry.pickupCode}
					</AppText>
					<AppText color="textSecondary" numberOfLines={1} style={styles.customerName}>
						{entry.runId ? `${shortName} collects` : shortName}
					</AppText>
				</View>
				{entry.runId && (
					<Badge
						label={`Run · ${formatRunOrderCount(entry.runOrders)}`}
						tone="info"
						icon="people"
					/>
				)}
				<QueueEntryTimer entry={entry} timeZone={restaurant.timeZone} />
			</View>
			<View style={styles.body}>
				<Divider />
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
			padding: spacing.lg,
			paddingBottom: spacing.sm,
		},
		identity: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.sm },
		// Moves both badges of a run to the second row.
		runIdentity: { width: "100%" },
		customerName: { flexShrink: 1 },
		body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
	});
}
