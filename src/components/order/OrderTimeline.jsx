import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatTime } from "../../utils/time";
import AppText from "../ui/AppText";

const STEPS = [
	{ label: "Placed", field: "placedAt" },
	{ label: "Accepted", field: "acceptedAt" },
	{ label: "Ready", field: "readyAt" },
	{ label: "Collected", field: "collectedAt" },
];

/**
 * The steps of an order, with the time of each completed step in the restaurant's zone.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {import("../../constants/theme").ToneName} props.tone
 */
export default function OrderTimeline({ order, tone }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.timeline}>
			{STEPS.map(({ label, field }) => (
				<TimelineStep
					key={field}
					label={label}
					time={order[field] && formatTime(order[field], order.restaurant.timeZone)}
					tone={tone}
				/>
			))}
		</View>
	);
}

function TimelineStep({ label, time, tone }) {
	const { colors, tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View accessible aria-label={`${label}, ${time ?? "not yet"}`} style={styles.step}>
			<View style={[styles.bar, { backgroundColor: time ? tones[tone].text : colors.border }]} />
			<AppText
				variant="captionStrong"
				color={time ? "text" : "textSecondary"}
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{label}
			</AppText>
			{time ? (
				<AppText variant="caption" color="textSecondary">
					{time}
				</AppText>
			) : null}
		</View>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		timeline: { flexDirection: "row", gap: spacing.xs, marginBottom: spacing.xs },
		step: { flex: 1 },
		bar: { height: 6, marginBottom: spacing.sm, borderRadius: radii.pill },
	});
}
