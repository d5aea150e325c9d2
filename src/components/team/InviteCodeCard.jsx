import { StyleSheet } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";

// Six letters in the largeCode size would overflow a 360-point screen.
const CODE_FONT_SIZE = 44;

/** @param {{inviteCode: string}} props */
export default function InviteCodeCard({ inviteCode }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	// The spaces make a screen reader spell the code.
	const label = `Invite code ${[...inviteCode].join(" ")}`;

	return (
		<Gradient accessible aria-label={label} colors={gradients.hero} style={styles.card}>
			<AppText variant="overline" color="onPrimary" align="center">
				Invite code
			</AppText>
			<AppText
				variant="largeCode"
				color="onPrimary"
				align="center"
				allowFontScaling={false}
				style={styles.code}
			>
				{inviteCode}
			</AppText>
		</Gradient>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: { paddingVertical: spacing.xl, borderRadius: radii.hero },
		code: { fontSize: CODE_FONT_SIZE },
	});
}
