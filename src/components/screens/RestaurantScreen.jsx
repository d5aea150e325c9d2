import { useSharedValue } from "react-native-reanimated";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useMenuSections } from "../../hooks/useMenuSections";
import { useOpenItem } from "../../hooks/useOpenItem";
import { usePopularItemIdsQuery } from "../../hooks/usePopularItems";
import { useRestaurantWithMenuQuery } from "../../hooks/useRestaurants";
import MenuList from "../menu/MenuList";
import CartBar from "../restaurant/CartBar";
import CoverLayout from "../restaurant/CoverLayout";
import CoverOverlap from "../restaurant/CoverOverlap";
import FavoriteButton from "../restaurant/FavoriteButton";
import RestaurantHeader from "../restaurant/RestaurantHeader";
import RestaurantSkeleton from "../restaurant/RestaurantSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import IconButton from "../ui/IconButton";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";

/** Route params: `restaurantId`. */
export default function RestaurantScreen({ navigation, route }) {
	const { restaurantId } = route.params;
	const popularItemIdsQuery = usePopularItemIdsQuery(restaurantId);
	const query = useRestaurantWithMenuQuery(restaurantId);

	if (query.data) {
		return (
			<RestaurantContent
				key={restaurantId}
				query={query}
				popularItemIdsQuery={popularItemIdsQuery}
				navigation={navigation}
			/>
		);
	}
	return (
		<Screen>
			<QueryBoundary query={query} skeleton={<RestaurantSkeleton />} />
		</Screen>
	);
}

function RestaurantContent({ query, popularItemIdsQuery, navigation }) {
	const { restaurant, menuItems } = query.data;
	const photoUrl = useMediaUrl(restaurant.photo?.headerPath);
	const scrollY = useSharedValue(0);
	const sections = useMenuSections(menuItems, popularItemIdsQuery);
	const openItem = useOpenItem(restaurant.id);

	return (
		<CoverLayout
			restaurantId={restaurant.id}
			title={restaurant.name}
			coverProps={{ seed: restaurant.id, uri: photoUrl, cuisineId: restaurant.cuisines[0] }}
			scrollY={scrollY}
			actions={
				<>
					{menuItems.length > 0 && (
						<IconButton
							icon="search"
							label="Search the menu"
							variant="filled"
							onPress={() => navigation.navigate("MenuSearch", { restaurantId: restaurant.id })}
						/>
					)}
					<FavoriteButton restaurant={restaurant} variant="filled" />
				</>
			}
		>
			<MenuList
				sections={sections}
				timeZone={restaurant.timeZone}
				scrollY={scrollY}
				onItemPress={openItem}
				header={
					<CoverOverlap>
						<RestaurantHeader restaurant={restaurant} />
					</CoverOverlap>
				}
				refreshControl={<QueryRefreshControl query={query} />}
				ListEmptyComponent={
					<EmptyStateView
						illustration="clipboard"
						title="No menu yet"
						message="This place is still adding its dishes."
						actionLabel="See other places"
						onAction={() => navigation.goBack()}
					/>
				}
			/>
			<CartBar restaurantId={restaurant.id} />
		</CoverLayout>
	);
}
