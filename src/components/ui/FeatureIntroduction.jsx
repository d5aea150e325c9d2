import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import HeroCard from "./HeroCard";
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
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.introduction}>
			<HeroCard illustration={illustration}>
				<AppText role="heading" variant="title" color="onPrimary">
					{title}
				</AppText>
				<AppText variant="bodyStrong" color="onPrimary">
					{message}
				</AppText>
			</HeroCard>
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

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		introduction: { gap: spacing.md },
	});
}
