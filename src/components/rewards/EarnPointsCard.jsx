import { useNavigation } from "@react-navigation/native";

import { RUN_POINTS_MESSAGE } from "../../utils/pointsMessages";
import Button from "../ui/Button";
import NoticeCard from "../ui/NoticeCard";

export default function EarnPointsCard() {
	const navigation = useNavigation();

	return (
		<NoticeCard
			illustration="shopping-bags"
			title="Pick up for your team to earn points"
			message={`${RUN_POINTS_MESSAGE} They can thank you with more.`}
		>
			<Button
				label="Go to Teams"
				variant="secondary"
				size="small"
				onPress={() => navigation.navigate("Teams")}
			/>
		</NoticeCard>
	);
}
