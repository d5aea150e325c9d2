import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import Gradient from "./Gradient";
import Illustration from "./Illustration";
import ListCard from "./ListCard";
import ListRow from "./ListRow";

/**
 * Explains a feature to a user who has not used it yet.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.illustration
 * @param {{illustration: string, title: string, subtitle: string}[]} props.steps
 * @param {import("react").ReactNode} [props.children] Shown between the hero card and the steps.
 */
export default function FeatureIntroduction({ title, message, illustration, steps, children }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.introduction}>
			<Gradient colors={gradients.hero} style={styles.hero}>
				<View style={styles.texts}>
					<AppText role="heading" variant="title" color="onPrimary">
						{title}
					</AppText>
					<AppText variant="bodyStrong" color="onPrimary">
						{message}
					</AppText>
				</View>
				<Illustration name={illustration} size={84} />
			</Gradient>
			{children}
			<ListCard>
				{steps.map((step) => (
					<ListRow
						key={step.title}
						leading={<Illustration name={step.illustration} />}
						title={step.title}
						subtitle={step.subtitle}
					/>
				))}
			</ListCard>
		</View>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		introduction: { gap: spacing.md },
		hero: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.xl,
			borderRadius: radii.hero,
		},
		texts: { flex: 1, gap: spacing.sm },
	});
}
