import { useRestaurantWithMenuQuery } from "../../hooks/useRestaurants";
import { isSoldOut } from "../../utils/modifiers";
import ItemForm from "../menu/ItemForm";
import ItemSkeleton from "../menu/ItemSkeleton";
import SoldOutItem from "../menu/SoldOutItem";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

/** Route params: `restaurantId`, `menuItemId` and, to edit a cart line, `lineKey`. */
export default function ItemScreen({ navigation, route }) {
	const { restaurantId, menuItemId, lineKey } = route.params;
	const query = useRestaurantWithMenuQuery(restaurantId);
	const menuItem = query.data?.menuItems.find(({ id }) => id === menuItemId);

	function openMenu() {
		navigation.popTo("Restaurant", { restaurantId });
	}

	if (menuItem && isSoldOut(menuItem)) {
		return (
			<SoldOutItem restaurant={query.data.restaurant} menuItem={menuItem} onOpenMenu={openMenu} />
		);
	}
	if (menuItem) {
		return (
			<ItemForm
				key={lineKey ?? menuItemId}
				restaurant={query.data.restaurant}
				menuItem={menuItem}
				lineKey={lineKey}
			/>
		);
	}
	return (
		<Screen>
			<QueryBoundary query={query} skeleton={<ItemSkeleton />}>
				{({ restaurant }) => (
					<EmptyStateView
						illustration="fork-and-knife-with-plate"
						title="No longer on the menu"
						message={`${restaurant.name} has stopped serving this dish.`}
						actionLabel="See the menu"
						onAction={openMenu}
					/>
				)}
			</QueryBoundary>
		</Screen>
	);
}
