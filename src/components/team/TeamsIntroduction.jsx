import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

const STEPS = [
	{
		illustration: "bell",
		title: "Heading out? Start a run",
		subtitle: "Your team hears where you're going and how long they have to join.",
	},
	{
		illustration: "credit-card",
		title: "Everyone pays for their own",
		subtitle: "They order in the app, so nobody owes anybody.",
	},
	{
		illustration: "shopping-bags",
		title: "One code collects it all",
		subtitle: "Bring back the bags and earn points towards free food.",
	},
];

/** Explains runs to a user who has no team. */
export default function TeamsIntroduction() {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.introduction}>
			<Gradient colors={gradients.hero} style={styles.hero}>
				<View style={styles.texts}>
					<AppText role="heading" variant="title" color="onPrimary">
						One walks, everyone eats
					</AppText>
					<AppText variant="bodyStrong" color="onPrimary">
						Team up with the people you work with.
					</AppText>
				</View>
				<Illustration name="running-shoe" size={84} />
			</Gradient>
			<ListCard>
				{STEPS.map(({ illustration, title, subtitle }) => (
					<ListRow
						key={title}
						leading={<Illustration name={illustration} />}
						title={title}
						subtitle={subtitle}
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
