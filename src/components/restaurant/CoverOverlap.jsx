import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { EXPOSED_COVER_HEIGHT } from "./CoverLayout";

/** The first content of a CoverLayout. It leaves the cover exposed and overlaps its lower edge. */
export default function CoverOverlap({ children }) {
	const styles = useThemedStyles(createStyleSheet);

	return <View style={styles.overlap}>{children}</View>;
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		overlap: {
			marginTop: EXPOSED_COVER_HEIGHT,
			paddingTop: spacing.lg,
			borderTopLeftRadius: radii.hero,
			borderTopRightRadius: radii.hero,
			backgroundColor: colors.background,
		},
	});
}
