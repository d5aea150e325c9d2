import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";

/**
 * A progress bar over the bottom edge of its parent.
 * @param {{progress: number}} props `progress` is from 0 to 1.
 */
export default function UploadProgress({ progress }) {
	const styles = useThemedStyles(createStyleSheet);
	const percent = Math.round(progress * 100);

	return (
		<View
			accessible
			role="progressbar"
			aria-label="Uploading photo"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.overlay}
		>
			<AppText variant="captionStrong" color="onOverlay">
				{percent < 100 ? `Uploading… ${percent}%` : "Almost there…"}
			</AppText>
			<View style={styles.track}>
				<View style={[styles.fill, { width: `${percent}%` }]} />
			</View>
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		overlay: {
			position: "absolute",
			left: 0,
			right: 0,
			bottom: 0,
			gap: spacing.sm,
			padding: spacing.md,
			backgroundColor: colors.overlay,
		},
		track: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.controlOutline },
		fill: { height: spacing.xs, backgroundColor: colors.primary },
	});
}
