import { useNavigation } from "@react-navigation/native";

import Button from "../ui/Button";
import NoticeCard from "../ui/NoticeCard";
import SectionHeader from "../ui/SectionHeader";
import PointsCard from "./PointsCard";
import StampCard from "./StampCard";

/**
 * The points balance and the stamp cards.
 *
 * @param {{rewards: import("../../services/api/schema").RewardsResponse}} props
 */
export default function RewardsOverview({ rewards }) {
	const navigation = useNavigation();

	return (
		<>
			<PointsCard rewards={rewards} onOpenRedemptions={() => navigation.navigate("RedeemPoints")} />
			<SectionHeader title="Stamp cards" />
			{rewards.stampCards.map((stampCard) => (
				<StampCard key={stampCard.restaurantId} stampCard={stampCard} />
			))}
			{rewards.stampCards.length === 0 && (
				<NoticeCard
					title="No stamps yet"
					message="Order from places with a stamp card, and every full card earns free food."
				>
					<Button
						label="Find a place"
						variant="secondary"
						size="small"
						onPress={() => navigation.navigate("Home")}
					/>
				</NoticeCard>
			)}
		</>
	);
}
