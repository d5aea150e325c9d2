import Screen from "../ui/Screen";

export default function RestaurantScreen() {
	return <Screen title="Restaurant" />;
}
