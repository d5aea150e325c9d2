import Screen from "../ui/Screen";

export default function AddCardScreen() {
	return <Screen title="Add card" />;
}
