import Screen from "../ui/Screen";

export default function HomeScreen() {
	return <Screen title="Home" headerVariant="large" />;
}
