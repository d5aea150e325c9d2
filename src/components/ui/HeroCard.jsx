import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Gradient from "./Gradient";
import Illustration from "./Illustration";

/**
 * An amber card with an illustration beside its children, whose text color must be "onPrimary".
 *
 * @param {object} props
 * @param {string} props.illustration
 * @param {number} [props.illustrationSize]
 */
export default function HeroCard({ illustration, illustrationSize = 84, style, children }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Gradient colors={gradients.hero} style={[styles.card, style]}>
			<View style={styles.content}>{children}</View>
			<Illustration name={illustration} size={illustrationSize} />
		</Gradient>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.xl,
			borderRadius: radii.hero,
		},
		content: { flex: 1, gap: spacing.xs },
	});
}
