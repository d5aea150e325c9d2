import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import SlidingIndicator from "./SlidingIndicator";

/**
 * Segments with a sliding indicator. They share the space that their labels leave free, so a long
 * label is not cramped. Inside a row, style must set a width or a flex.
 *
 * @template Value
 * @param {object} props
 * @param {{ value: Value, label: string }[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange Also called for the selected segment, so that a
 *   segment can reopen a picker.
 * @param {string} props.label The accessible name of the group.
 */
export default function SegmentedControl({ options, value, onChange, label, style }) {
	const styles = useThemedStyles(createStyleSheet);
	const selectedIndex = options.findIndex((option) => option.value === value);
	const [widthsByValue, setWidthsByValue] = useState({});
	const widths = options.map((option) => widthsByValue[option.value] ?? 0);
	const selectedX = widths.slice(0, selectedIndex).reduce((sum, width) => sum + width, 0);

	function storeWidth(option, width) {
		setWidthsByValue((previousWidths) => ({ ...previousWidths, [option.value]: width }));
	}

	function selectOption(option) {
		playSelectionHaptic();
		onChange(option.value);
	}

	return (
		<View role="tablist" aria-label={label} style={[styles.track, style]}>
			{widths[selectedIndex] > 0 && (
				<SlidingIndicator x={selectedX} width={widths[selectedIndex]} style={styles.indicatorFrame}>
					<View style={styles.indicator} />
				</SlidingIndicator>
			)}
			{options.map((option, index) => (
				<AppPressable
					key={option.value}
					role="tab"
					aria-selected={index === selectedIndex}
					onPress={() => selectOption(option)}
					onLayout={(event) => storeWidth(option, event.nativeEvent.layout.width)}
					style={styles.segment}
				>
					<AppText
						variant="captionStrong"
						color="textSecondary"
						align="center"
						// With two lines, a single word would break in the middle instead of shrinking.
						numberOfLines={option.label.includes(" ") ? 2 : 1}
						adjustsFontSizeToFit
						style={index === selectedIndex && styles.selectedLabel}
					>
						{option.label}
					</AppText>
				</AppPressable>
			))}
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		track: {
			flexDirection: "row",
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
			overflow: "hidden",
		},
		indicatorFrame: { top: 0, padding: spacing.xs },
		indicator: {
			flex: 1,
			borderWidth: 1,
			borderColor: colors.accentBorder,
			borderRadius: radii.small,
			backgroundColor: tones.accent.tint,
		},
		segment: {
			flexGrow: 1,
			flexShrink: 1,
			justifyContent: "center",
			minHeight: sizes.touchTarget,
			paddingHorizontal: spacing.sm,
			paddingVertical: spacing.sm,
		},
		selectedLabel: { color: tones.accent.text },
	});
}
