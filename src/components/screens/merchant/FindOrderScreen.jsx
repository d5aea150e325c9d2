import OrderHistoryButton from "../../orderHistory/OrderHistoryButton";
import OrderLookup from "../../queue/OrderLookup";
import StaffGuard from "../../staff/StaffGuard";
import Screen from "../../ui/Screen";
import Skeleton from "../../ui/Skeleton";

const TITLE = "Find an order";

export default function FindOrderScreen() {
	return (
		<StaffGuard title={TITLE} skeleton={<Skeleton height={360} radius="hero" />}>
			{(restaurant) => (
				<Screen title={TITLE} headerAction={<OrderHistoryButton label="History" />}>
					<OrderLookup restaurant={restaurant} />
				</Screen>
			)}
		</StaffGuard>
	);
}
