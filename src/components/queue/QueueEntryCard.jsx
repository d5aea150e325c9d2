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

/**
 * One order as the kitchen reads it. Other props go to QueueEntryActions.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.entry
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {boolean} props.isHighlighted
 */
function QueueEntryCard({ entry, restaurant, isHighlighted, ...actionProps }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card testID="queue-entry" isPadded={false} isHighlighted={isHighlighted}>
			<View style={styles.header}>
				<View style={styles.identity}>
					<AppText role="heading" variant="code">
						{entry.pickupCode}
					</AppText>
					<AppText color="textSecondary" numberOfLines={1} style={styles.customerName}>
						{formatShortName(entry.customerName)}
					</AppText>
				</View>
				<QueueEntryTimer entry={entry} timeZone={restaurant.timeZone} />
			</View>
			<View style={styles.body}>
				<Divider />
				{entry.lines.map((line, index) => (
					<QueueEntryLine key={index} line={line} />
				))}
				<QueueEntryActions
					entry={entry}
					defaultPrepMinutes={restaurant.prepMinutesDefault}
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
		customerName: { flexShrink: 1 },
		body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
	});
}
