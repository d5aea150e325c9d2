import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import AppText from "./AppText";
import IconButton from "./IconButton";

/**
 * Decrements or increments a number within min and max.
 *
 * @param {object} props
 * @param {string} props.label Names the buttons: "Decrease <label>", "Increase <label>" and
 *   "Remove <label>".
 * @param {number} props.value
 * @param {(value: number) => void} props.onChange
 * @param {number} [props.min]
 * @param {number} [props.max]
 * @param {number} [props.step]
 * @param {string} [props.unit] Shown after value, such as "min".
 * @param {() => void} [props.onRemove] If set, the decrement button becomes Remove at min.
 * @param {"small" | "large"} [props.size] Matches the height of a Button of the same size.
 * @param {boolean} [props.disabled]
 */
export default function Stepper({
	label,
	value,
	onChange,
	min = 1,
	max = Infinity,
	step = 1,
	unit,
	onRemove,
	size = "small",
	disabled = false,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const isAtMin = value <= min;
	const valueText = unit ? [value, unit].join(unit === "%" ? "" : " ") : String(value);

	function changeValue(delta) {
		playSelectionHaptic();
		onChange(Math.min(max, Math.max(min, value + delta)));
	}

	return (
		<View style={[styles.stepper, size === "large" && styles.large]}>
			{isAtMin && onRemove ? (
				<IconButton
					icon="trash-outline"
					iconSize={18}
					label={`Remove ${label}`}
					disabled={disabled}
					onPress={onRemove}
				/>
			) : (
				<IconButton
					icon="remove"
					iconSize={18}
					label={`Decrease ${label}`}
					aria-valuetext={valueText}
					disabled={disabled || isAtMin}
					onPress={() => changeValue(-step)}
				/>
			)}
			<AppText variant="bodyStrong" align="center" style={styles.value}>
				{valueText}
			</AppText>
			<IconButton
				icon="add"
				iconSize={18}
				label={`Increase ${label}`}
				aria-valuetext={valueText}
				disabled={disabled || value >= max}
				onPress={() => changeValue(step)}
			/>
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes }) {
	return StyleSheet.create({
		stepper: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "space-between",
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		large: { minHeight: sizes.control },
		value: { fontVariant: ["tabular-nums"] },
	});
}
