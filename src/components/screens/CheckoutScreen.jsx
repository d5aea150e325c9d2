import Screen from "../ui/Screen";

export default function CheckoutScreen() {
	return <Screen title="Checkout" />;
}
