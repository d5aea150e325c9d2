import { StyleSheet, View } from "react-native";

import { useExposedCoverHeight } from "../../hooks/useExposedCoverHeight";
import { useThemedStyles } from "../../hooks/useThemedStyles";

/** The first content of a CoverLayout. It leaves the cover exposed and overlaps its lower edge. */
export default function CoverOverlap({ children }) {
	const styles = useThemedStyles(createStyleSheet);
	const marginTop = useExposedCoverHeight();

	return <View style={[styles.overlap, { marginTop }]}>{children}</View>;
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		overlap: {
			paddingTop: spacing.lg,
			borderTopLeftRadius: radii.hero,
			borderTopRightRadius: radii.hero,
			backgroundColor: colors.background,
		},
	});
}
