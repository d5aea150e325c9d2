import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";

/** Marks the point that the user starts from. */
export default function OriginDot() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.halo}>
			<View style={styles.dot} />
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		halo: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: `${colors.info}38` },
		dot: {
			width: 16,
			height: 16,
			borderWidth: 2,
			borderColor: colors.onOverlay,
			borderRadius: radii.pill,
			backgroundColor: colors.info,
		},
	});
}
