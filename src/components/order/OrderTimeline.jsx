import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { ORDER_STEPS } from "../../utils/orderStatus";
import { formatTime } from "../../utils/time";
import AppText from "../ui/AppText";
import OrderProgressBar from "./OrderProgressBar";

// Four steps share a line, which holds no larger text on a 360-point screen.
const STEP_TEXT_PROPS = {
	numberOfLines: 1,
	adjustsFontSizeToFit: true,
	maxFontSizeMultiplier: 1.15,
};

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
			<OrderProgressBar order={order} tone={tone} />
			<View style={styles.steps}>
				{ORDER_STEPS.map(({ label, field }) => (
					<TimelineStep
						key={field}
						label={label}
						time={order[field] && formatTime(order[field], order.restaurant.timeZone)}
					/>
				))}
			</View>
		</View>
	);
}

function TimelineStep({ label, time }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View accessible aria-label={`${label}, ${time ?? "not yet"}`} style={styles.step}>
			<AppText variant="captionStrong" color={time ? "text" : "textSecondary"} {...STEP_TEXT_PROPS}>
				{label}
			</AppText>
			{time ? (
				<AppText variant="caption" color="textSecondary" {...STEP_TEXT_PROPS}>
					{time}
				</AppText>
			) : null}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		timeline: { gap: spacing.sm, marginBottom: spacing.xs },
		steps: { flexDirection: "row", gap: spacing.xs },
		step: { flex: 1 },
	});
}
