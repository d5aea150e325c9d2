import Screen from "../ui/Screen";

export default function OrderStatusScreen() {
	return <Screen title="Order status" />;
}
