import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount } from "../../utils/formatCount";
import { playSelectionHaptic } from "../../utils/haptics";
import AppPressable from "../ui/AppPressable";
import Icon from "../ui/Icon";

const AMOUNTS = [1, 2, 3, 4, 5];

/**
 * One heart for each point, filled up to value.
 *
 * @param {object} props
 * @param {number} props.value
 * @param {number} props.max Larger amounts are disabled.
 * @param {(amount: number) => void} props.onChange
 */
export default function GiftAmountPicker({ value, max, onChange }) {
	const styles = useThemedStyles(createStyleSheet);

	function selectAmount(amount) {
		playSelectionHaptic();
		onChange(amount);
	}

	return (
		<View role="radiogroup" aria-label="Points to give" style={styles.row}>
			{AMOUNTS.map((amount) => (
				<AppPressable
					key={amount}
					role="radio"
					aria-label={formatCount(amount, "point")}
					aria-checked={amount === value}
					disabled={amount > max}
					onPress={() => selectAmount(amount)}
					style={[styles.option, amount > max && styles.disabled]}
				>
					<Icon
						name={amount <= value ? "heart" : "heart-outline"}
						color={amount <= value ? "danger" : "controlOutline"}
						size={40}
					/>
				</AppPressable>
			))}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", justifyContent: "center", gap: spacing.xs },
		option: { padding: spacing.xs },
		disabled: { opacity: 0.35 },
	});
}
