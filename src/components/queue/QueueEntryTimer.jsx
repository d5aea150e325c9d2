import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getQueueTiming } from "../../utils/queueTiming";
import Badge from "../ui/Badge";

const TICK_INTERVAL_MS = 1000;

/**
 * The parts of a QueueEntryCard that change with the clock: the badge, and the status stripe along
 * the top edge of the parent view.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.entry
 * @param {string} props.timeZone
 */
export default function QueueEntryTimer({ entry, timeZone }) {
	const { colors, tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { label, tone } = getQueueTiming(entry, timeZone, useNow(TICK_INTERVAL_MS));
	// The light theme's accent text color is hard to tell from its danger color.
	const stripeColor = tone === "accent" ? colors.primary : tones[tone].text;

	return (
		<>
			<View style={[styles.stripe, { backgroundColor: stripeColor }]} />
			<Badge label={label} tone={tone} icon={tone === "danger" ? "alarm" : undefined} />
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		stripe: { position: "absolute", top: 0, right: 0, left: 0, height: spacing.xs },
	});
}
