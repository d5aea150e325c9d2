import Screen from "../ui/Screen";

export default function OrdersScreen() {
	return <Screen title="Orders" headerVariant="large" />;
}
