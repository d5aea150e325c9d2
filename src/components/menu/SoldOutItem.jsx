import EmptyStateView from "../ui/EmptyStateView";
import ItemLayout from "./ItemLayout";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {() => void} props.onOpenMenu
 */
export default function SoldOutItem({ restaurant, menuItem, onOpenMenu }) {
	return (
		<ItemLayout menuItem={menuItem} restaurant={restaurant}>
			<EmptyStateView
				illustration="fork-and-knife-with-plate"
				title="Sorry, this is sold out"
				message={`See what else ${restaurant.name} is making.`}
				actionLabel="See the menu"
				onAction={onOpenMenu}
			/>
		</ItemLayout>
	);
}
