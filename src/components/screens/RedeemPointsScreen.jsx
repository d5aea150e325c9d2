import { useState } from "react";

import { useRedeemPointsMutation, useRewardsQuery } from "../../hooks/useRewards";
import { useSelectedPlace } from "../../hooks/useSelectedPlace";
import NoPlaceView from "../places/NoPlaceView";
import PlaceSheet from "../places/PlaceSheet";
import RedemptionList from "../rewards/RedemptionList";
import RedemptionSheet from "../rewards/RedemptionSheet";
import RewardsSkeleton from "../rewards/RewardsSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function RedeemPointsScreen() {
	const place = useSelectedPlace();
	const rewardsQuery = useRewardsQuery();
	const redeemMutation = useRedeemPointsMutation();
	const [selectedRestaurant, setSelectedRestaurant] = useState(null);
	const [isRedemptionSheetVisible, setIsRedemptionSheetVisible] = useState(false);
	const [isPlaceSheetVisible, setIsPlaceSheetVisible] = useState(false);

	function openRedemptionSheet(restaurant) {
		redeemMutation.reset();
		setSelectedRestaurant(restaurant);
		setIsRedemptionSheetVisible(true);
	}

	function openPlaceSheet() {
		setIsPlaceSheetVisible(true);
	}

	return (
		<Screen title="Redeem points" isScrollable={false}>
			<QueryBoundary query={rewardsQuery} skeleton={<RewardsSkeleton />}>
				{(rewards) =>
					place ? (
						<RedemptionList
							place={place}
							rewards={rewards}
							onSelect={openRedemptionSheet}
							onChangeAddress={openPlaceSheet}
						/>
					) : (
						<NoPlaceView onAddAddress={openPlaceSheet} />
					)
				}
			</QueryBoundary>
			{selectedRestaurant && (
				<RedemptionSheet
					restaurant={selectedRestaurant}
					pointsPerReward={rewardsQuery.data.pointsPerReward}
					mutation={redeemMutation}
					isVisible={isRedemptionSheetVisible}
					onClose={() => setIsRedemptionSheetVisible(false)}
				/>
			)}
			<PlaceSheet isVisible={isPlaceSheetVisible} onClose={() => setIsPlaceSheetVisible(false)} />
		</Screen>
	);
}
