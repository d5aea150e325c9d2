import { useNavigation } from "@react-navigation/native";

import Button from "../ui/Button";
import StampNotice from "./StampNotice";

export default function EarnPointsCard() {
	const navigation = useNavigation();

	return (
		<StampNotice
			illustration="people-hugging"
			title="Pick up for your team to earn points"
			message="A run earns 10 points, plus 2 for each colleague's order. They can thank you with more."
		>
			<Button
				label="Go to Teams"
				variant="secondary"
				size="small"
				onPress={() => navigation.navigate("Teams")}
			/>
		</StampNotice>
	);
}
