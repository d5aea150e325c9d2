import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";

const NOTCH_SIZE = 22;

/**
 * A dashed line between two notches. An ancestor must clip the notches' outer halves.
 *
 * @param {{color: import("../../constants/theme").ColorName}} props
 */
export default function NotchedDivider({ color }) {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View aria-hidden style={styles.divider}>
			<View style={styles.notch} />
			{/* iOS doesn't draw a dashed border on a single side. */}
			<View style={styles.dashedLine}>
				<Svg width="100%" height={2}>
					<Line
						x2="100%"
						y1={1}
						y2={1}
						stroke={colors[color]}
						strokeWidth={2}
						strokeDasharray="6 5"
					/>
				</Svg>
			</View>
			<View style={styles.notch} />
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		divider: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			marginHorizontal: -NOTCH_SIZE / 2,
		},
		notch: {
			width: NOTCH_SIZE,
			height: NOTCH_SIZE,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.pill,
			backgroundColor: colors.background,
		},
		dashedLine: { flex: 1, opacity: 0.3 },
	});
}
