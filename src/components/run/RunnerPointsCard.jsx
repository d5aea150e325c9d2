import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Confetti from "../rewards/Confetti";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Illustration from "../ui/Illustration";

/** The points that the runner earned. A press opens Rewards. */
export default function RunnerPointsCard({ points }) {
	const navigation = useNavigation();
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppPressable
			aria-label={`You earned ${points} points. See your rewards`}
			onPress={() => navigation.popTo("CustomerTabs", { screen: "Rewards" })}
		>
			<Gradient colors={gradients.hero} style={styles.card}>
				<View style={styles.texts}>
					<AppText variant="overline" color="onPrimary">
						You earned
					</AppText>
					<AppText variant="display" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
						{points} points
					</AppText>
					<AppText variant="bodyStrong" color="onPrimary">
						See your rewards ›
					</AppText>
				</View>
				<Illustration name="running-shoe" size={88} />
			</Gradient>
			<Confetti />
		</AppPressable>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			padding: spacing.xl,
			borderRadius: radii.hero,
		},
		texts: { flex: 1 },
	});
}
