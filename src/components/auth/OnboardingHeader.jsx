import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Illustration from "../ui/Illustration";

/**
 * The top of an onboarding step, short enough to keep the field below it above the keyboard.
 *
 * @param {{illustration: string, title: string, message: import("react").ReactNode}} props
 */
export default function OnboardingHeader({ illustration, title, message }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.header}>
			<View style={styles.titleRow}>
				<AppText role="heading" variant="largeTitle" style={styles.title}>
					{title}
				</AppText>
				<View style={styles.circle}>
					<Illustration name={illustration} size={48} />
				</View>
			</View>
			<AppText color="textSecondary">{message}</AppText>
		</View>
	);
}

function createStyleSheet({ radii, spacing, tones }) {
	return StyleSheet.create({
		header: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
		titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		title: { flex: 1 },
		circle: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: tones.accent.tint },
	});
}
