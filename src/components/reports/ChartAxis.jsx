import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "../ui/AppText";

const MAX_TICK_COUNT = 5;
const TICK_WIDTH = 64;

/**
 * Shows evenly spaced labels, each centered under its bar of a BarChart. Larger text gets fewer.
 * @param {{labels: string[]}} props One label for each bar.
 */
export default function ChartAxis({ labels }) {
	const fontScale = Math.max(1, useWindowDimensions().fontScale);
	const tickStep = Math.ceil((labels.length * fontScale) / MAX_TICK_COUNT);
	const tickStyle = { width: TICK_WIDTH * fontScale };

	return (
		<View aria-hidden style={styles.axis}>
			{labels.map((label, index) => (
				<View key={index} style={styles.column}>
					{index % tickStep === 0 && (
						<AppText variant="label" color="textSecondary" align="center" style={tickStyle}>
							{label}
						</AppText>
					)}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	axis: { flexDirection: "row" },
	column: { flex: 1, alignItems: "center" },
});
