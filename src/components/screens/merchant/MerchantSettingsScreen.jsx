import { useCurrentRestaurantQuery } from "../../../hooks/useMerchantRestaurants";
import { getMerchantStatus } from "../../../utils/merchantStatus";
import RestaurantInvitationList from "../../invitations/RestaurantInvitationList";
import LeaveRestaurantRow from "../../merchantSettings/LeaveRestaurantRow";
import OwnerSettings from "../../merchantSettings/OwnerSettings";
import RestaurantSwitcher from "../../merchantSettings/RestaurantSwitcher";
import SwitchToOrderingRow from "../../merchantSettings/SwitchToOrderingRow";
import RestaurantPreviewCard from "../../merchantSetup/RestaurantPreviewCard";
import MerchantStatusBadge from "../../queue/MerchantStatusBadge";
import PauseBanner from "../../queue/PauseBanner";
import Banner from "../../ui/Banner";
import CardListSkeleton from "../../ui/CardListSkeleton";
import ListCard from "../../ui/ListCard";
import ListRow from "../../ui/ListRow";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

export default function MerchantSettingsScreen({ navigation }) {
	const restaurantQuery = useCurrentRestaurantQuery();
	const restaurant = restaurantQuery.data;

	return (
		<Screen
			key={restaurant?.id}
			title="Settings"
			overline={restaurant?.name}
			headerVariant="large"
			headerAction={restaurant && <MerchantStatusBadge restaurant={restaurant} />}
		>
			<RestaurantInvitationList />
			<QueryBoundary query={restaurantQuery} skeleton={<CardListSkeleton cardHeight={200} />}>
				{() =>
					restaurant && (
						<>
							{restaurant.status !== "approved" && <StatusBanner restaurant={restaurant} />}
							{restaurant.pausedUntil && <PauseBanner restaurant={restaurant} />}
							<RestaurantPreviewCard restaurant={restaurant} />
							<RestaurantSwitcher currentRestaurantId={restaurant.id} />
							{restaurant.isOwner && <OwnerSettings restaurant={restaurant} />}
						</>
					)
				}
			</QueryBoundary>
			<ListCard>
				{restaurant?.isOwner && (
					<ListRow
						icon="add-circle-outline"
						title="Add another restaurant"
						subtitle="You can copy your menu to it"
						onPress={() => navigation.navigate("RestaurantSetup")}
					/>
				)}
				<SwitchToOrderingRow />
				{restaurant && !restaurant.isOwner && <LeaveRestaurantRow restaurant={restaurant} />}
			</ListCard>
		</Screen>
	);
}

function StatusBanner({ restaurant }) {
	const { tone, icon, label, explanation } = getMerchantStatus(restaurant);

	return <Banner tone={tone} icon={icon} message={explanation ?? label} />;
}
