import SearchableOrderHistory from "../../orderHistory/SearchableOrderHistory";
import StaffGuard from "../../staff/StaffGuard";
import CardListSkeleton from "../../ui/CardListSkeleton";
import Screen from "../../ui/Screen";

const TITLE = "Order history";

/** Route params: `{pickupCode?}`. */
export default function OrderHistoryScreen({ route }) {
	const pickupCode = route.params?.pickupCode;

	return (
		<StaffGuard title={TITLE} skeleton={<CardListSkeleton cardHeight={76} />}>
			{(restaurant) => (
				<Screen title={TITLE} overline={restaurant.name} isScrollable={false}>
					<SearchableOrderHistory
						key={pickupCode}
						restaurant={restaurant}
						initialPickupCode={pickupCode}
					/>
				</Screen>
			)}
		</StaffGuard>
	);
}
