import { useNavigation } from "@react-navigation/native";

import Confetti from "../rewards/Confetti";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import HeroCard from "../ui/HeroCard";

/** The points that the runner earned. A press opens Rewards. */
export default function RunnerPointsCard({ points }) {
	const navigation = useNavigation();

	return (
		<AppPressable
			aria-label={`You earned ${points} points. See your rewards`}
			onPress={() => navigation.popTo("CustomerTabs", { screen: "Rewards" })}
		>
			<HeroCard illustration="running-shoe">
				<AppText variant="overline" color="onPrimary">
					You earned
				</AppText>
				<AppText variant="display" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
					{points} points
				</AppText>
				<AppText variant="bodyStrong" color="onPrimary">
					See your rewards ›
				</AppText>
			</HeroCard>
			<Confetti />
		</AppPressable>
	);
}
