import { StyleSheet, Switch, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import ListRow from "./ListRow";

/**
 * A ListRow that toggles a setting. Other props go to ListRow.
 *
 * @param {object} props
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.disabled]
 */
export default function SwitchRow({ value, onChange, disabled = false, ...rowProps }) {
	const { colors } = useAppTheme();

	return (
		<ListRow
			role="switch"
			aria-checked={value}
			disabled={disabled}
			onPress={() => onChange(!value)}
			trailing={
				// The whole row is the control, so the Switch only displays value.
				<View aria-hidden style={styles.indicator}>
					<Switch
						value={value}
						disabled={disabled}
						thumbColor={colors.switchThumb}
						trackColor={{ false: colors.controlOutline, true: colors.primary }}
						ios_backgroundColor={colors.controlOutline}
					/>
				</View>
			}
			{...rowProps}
		/>
	);
}

const styles = StyleSheet.create({
	indicator: { pointerEvents: "none" },
});
