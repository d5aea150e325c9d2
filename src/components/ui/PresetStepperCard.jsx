import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "./Card";
import Chip from "./Chip";
import Stepper from "./Stepper";

/**
 * A Stepper above a chip for each common value. Other props go to Stepper.
 *
 * @param {object} props
 * @param {{value: number, label: string}[]} props.presets
 * @param {string} props.presetsLabel The accessible name of the chips' group.
 * @param {number} props.value
 * @param {(value: number) => void} props.onChange
 * @param {import("react").ReactNode} props.children Shown beside the Stepper.
 */
export default function PresetStepperCard({
	presets,
	presetsLabel,
	value,
	onChange,
	children,
	...stepperProps
}) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card style={styles.card}>
			<View style={styles.row}>
				{children}
				<Stepper value={value} onChange={onChange} {...stepperProps} />
			</View>
			<View role="radiogroup" aria-label={presetsLabel} style={styles.row}>
				{presets.map((preset) => (
					<Chip
						key={preset.value}
						role="radio"
						label={preset.label}
						isSelected={preset.value === value}
						onPress={() => onChange(preset.value)}
					/>
				))}
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm, paddingBottom: spacing.md },
		row: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "space-between",
			gap: spacing.xs,
		},
	});
}
