import moment from "moment";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { TIME_FORMAT } from "../../utils/time";
import AppText from "./AppText";
import FieldLabel from "./FieldLabel";

/**
 * A controlled input for a time of day.
 *
 * @param {object} props
 * @param {string} props.label Shown above the input, and its accessible name.
 * @param {string} props.value "HH:MM".
 * @param {(time: string) => void} props.onChange
 */
export default function TimeField({ label, value, onChange, style }) {
	const { TimePicker } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const valueText = moment.utc(value, "HH:mm").format(TIME_FORMAT);

	return (
		<View style={[styles.field, style]}>
			<FieldLabel aria-hidden>{label}</FieldLabel>
			<TimePicker label={label} valueText={valueText} value={value} onChange={onChange}>
				<View style={styles.frame}>
					<AppText variant="bodyStrong">{valueText}</AppText>
				</View>
			</TimePicker>
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		field: { gap: spacing.sm },
		frame: {
			justifyContent: "center",
			minHeight: sizes.touchTarget,
			paddingHorizontal: spacing.md,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
	});
}
