import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";

// Six letters in the largeCode size would overflow a 360-point screen.
const CODE_FONT_SIZE = 44;

/** @param {{inviteCode: string}} props */
export default function InviteCodeCard({ inviteCode }) {
	const styles = useThemedStyles(createStyleSheet);
	// The spaces make a screen reader spell the code.
	const label = `Invite code ${[...inviteCode].join(" ")}`;

	return (
		<View accessible aria-label={label} style={styles.card}>
			<AppText variant="overline" align="center" style={styles.overline}>
				Invite code
			</AppText>
			<AppText variant="largeCode" align="center" allowFontScaling={false} style={styles.code}>
				{inviteCode}
			</AppText>
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing, tones }) {
	return StyleSheet.create({
		card: {
			paddingTop: spacing.xl,
			paddingBottom: spacing.md,
			borderWidth: 2,
			borderStyle: "dashed",
			borderColor: colors.accentBorder,
			borderRadius: radii.hero,
			backgroundColor: tones.accent.tint,
		},
		overline: { color: tones.accent.text },
		code: { fontSize: CODE_FONT_SIZE },
	});
}
