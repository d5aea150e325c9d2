import { useCheckoutPayment } from "../../hooks/useCheckoutPayment";
import { useCartStore } from "../../stores/useCartStore";
import CheckoutForm from "../checkout/CheckoutForm";
import EarlierOrderView from "../checkout/EarlierOrderView";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

export default function CheckoutScreen({ navigation }) {
	const restaurantId = useCartStore((state) => state.restaurant?.id);
	const payment = useCheckoutPayment();

	if (payment.earlierOrder) {
		return <EarlierOrderView order={payment.earlierOrder} />;
	}
	if (restaurantId) {
		return <CheckoutForm restaurantId={restaurantId} payment={payment} />;
	}
	return (
		<Screen title="Checkout">
			<EmptyStateView
				illustration="shopping-bags"
				title="Your cart is empty"
				message="Find something good nearby, and it'll be ready when you swing by."
				actionLabel="Browse places"
				onAction={() => navigation.popTo("CustomerTabs", { screen: "Home" })}
			/>
		</Screen>
	);
}
