import Screen from "../ui/Screen";

export default function ItemScreen() {
	return <Screen title="Item" />;
}
