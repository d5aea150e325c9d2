import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { ORDER_STEPS } from "../../utils/orderStatus";

/**
 * One segment for each step of an order, filled once that step is complete.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 * @param {import("../../constants/theme").ToneName} props.tone
 */
export default function OrderProgressBar({ order, tone }) {
	const { colors, tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	// The light theme's accent is a text color, which looks brown as a fill.
	const fillColor = tone === "accent" ? colors.primary : tones[tone].text;

	return (
		<View style={styles.bar}>
			{ORDER_STEPS.map(({ field }) => (
				<View
					key={field}
					style={[styles.segment, { backgroundColor: order[field] ? fillColor : colors.border }]}
				/>
			))}
		</View>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		bar: { flexDirection: "row", gap: spacing.xs },
		segment: { flex: 1, height: 6, borderRadius: radii.pill },
	});
}
