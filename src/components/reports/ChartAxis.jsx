import { StyleSheet, View } from "react-native";

import AppText from "../ui/AppText";

const MAX_TICK_COUNT = 5;
const TICK_WIDTH = 64;

/**
 * Shows evenly spaced labels, each centered under its bar of a BarChart.
 * @param {{labels: string[]}} props One label for each bar.
 */
export default function ChartAxis({ labels }) {
	const tickStep = Math.ceil(labels.length / MAX_TICK_COUNT);

	return (
		<View aria-hidden style={styles.axis}>
			{labels.map((label, index) => (
				<View key={index} style={styles.column}>
					{index % tickStep === 0 && (
						<AppText variant="label" color="textSecondary" align="center" style={styles.tick}>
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
	tick: { width: TICK_WIDTH },
});
