import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { listOrderTimes } from "../../utils/orderHistory";
import AppText from "../ui/AppText";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").HistoryOrder} props.order
 * @param {string} props.timeZone
 */
export default function HistoryOrderTimes({ order, timeZone }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.times}>
			{listOrderTimes(order, timeZone).map(({ label, text }) => (
				<View key={label} accessible style={styles.time}>
					<AppText variant="caption" color="textSecondary">
						{label}
					</AppText>
					<AppText variant="captionStrong">{text}</AppText>
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		times: {
			flexDirection: "row",
			flexWrap: "wrap",
			gap: spacing.sm,
			padding: spacing.md,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		time: { flexGrow: 1 },
	});
}
