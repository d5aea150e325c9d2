import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useNearbyRestaurantsQuery } from "../../hooks/useRestaurants";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatDistance } from "../../utils/distance";
import { formatCount } from "../../utils/formatCount";
import { countRedeemableRewards, describePointsProgress } from "../../utils/pointsMessages";
import { WIDE_RADIUS_METERS } from "../../utils/restaurantFilters";
import { formatRewardValue } from "../../utils/stampCards";
import RestaurantCoverCard from "../restaurant/RestaurantCoverCard";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import NoticeCard from "../ui/NoticeCard";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";

/**
 * The restaurants near place that accept points, with the value of each one's reward.
 *
 * @param {object} props
 * @param {import("../../hooks/useSelectedPlace").SelectedPlace} props.place
 * @param {import("../../services/api/schema").RewardsResponse} props.rewards
 * @param {(restaurant: object) => void} props.onSelect Rows are pressable only with enough points.
 * @param {() => void} props.onChangeAddress
 */
export default function RedemptionList({ place, rewards, onSelect, onChangeAddress }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const restaurantsQuery = useNearbyRestaurantsQuery({
		lat: place.lat,
		lng: place.lng,
		radius: WIDE_RADIUS_METERS,
		acceptsPoints: true,
	});
	const canRedeem = countRedeemableRewards(rewards) > 0;

	return (
		<PagedList
			query={restaurantsQuery}
			ListHeaderComponent={
				<View style={styles.header}>
					<NoticeCard
						illustration="running-shoe"
						title={`You have ${formatCount(rewards.pointsBalance, "point")}`}
						message={describePointsProgress(rewards)}
						isHighlighted={canRedeem}
					/>
					<SectionHeader
						title="Rewards nearby"
						caption={`${rewards.pointsPerReward} points each`}
					/>
				</View>
			}
			renderItem={({ item: restaurant }) => (
				<RestaurantCoverCard
					restaurant={restaurant}
					title={formatRewardValue(restaurant, formatPrice)}
					subtitle={`${restaurant.name} · ${formatDistance(restaurant.distanceMeters)}`}
					onPress={canRedeem ? () => onSelect(restaurant) : undefined}
				/>
			)}
			skeleton={<CardListSkeleton cardHeight={171} />}
			emptyState={
				<EmptyStateView
					illustration="world-map"
					title="No place nearby takes points"
					message={`We looked within ${formatDistance(WIDE_RADIUS_METERS)}. Your points will keep until you find one.`}
					actionLabel="Change address"
					onAction={onChangeAddress}
				/>
			}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.md },
	});
}
