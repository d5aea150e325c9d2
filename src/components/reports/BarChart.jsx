import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * Bars that a touch or a drag selects. The plot is one control, because a bar is too narrow a target.
 *
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {string} props.valueText Describes the selected bar to screen readers.
 * @param {number[]} props.values
 * @param {number} props.selectedIndex
 * @param {(index: number) => void} props.onSelect
 */
export default function BarChart({ label, valueText, values, selectedIndex, onSelect }) {
	const styles = useThemedStyles(createStyleSheet);
	const [plotWidth, setPlotWidth] = useState(1);
	const maxValue = Math.max(1, ...values);

	function selectBar(index) {
		onSelect(Math.min(Math.max(index, 0), values.length - 1));
	}

	function handleTouch({ nativeEvent }) {
		selectBar(Math.floor((nativeEvent.locationX / plotWidth) * values.length));
	}

	function handleAccessibilityAction({ nativeEvent }) {
		selectBar(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1));
	}

	return (
		<View
			accessible
			// iOS has no trait for role="slider".
			accessibilityRole="adjustable"
			aria-label={label}
			aria-valuetext={valueText}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={handleAccessibilityAction}
			onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
			onStartShouldSetResponder={() => true}
			onResponderGrant={handleTouch}
			onResponderMove={handleTouch}
			style={styles.plot}
		>
			{values.map((value, index) => (
				<View key={index} style={styles.column}>
					<View
						style={[
							styles.bar,
							value === 0 && styles.emptyBar,
							index === selectedIndex && styles.selectedBar,
							{ height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT) },
						]}
					/>
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		// "box-only" makes locationX relative to the plot instead of the touched bar.
		plot: { flexDirection: "row", height: PLOT_HEIGHT, pointerEvents: "box-only" },
		column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
		bar: {
			width: "70%",
			maxWidth: spacing.xxxl,
			borderTopLeftRadius: spacing.xs,
			borderTopRightRadius: spacing.xs,
			backgroundColor: colors.primary,
		},
		emptyBar: { backgroundColor: colors.border },
		selectedBar: { backgroundColor: colors.text },
	});
}
