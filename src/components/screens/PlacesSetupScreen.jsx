import Screen from "../ui/Screen";

export default function PlacesSetupScreen() {
	return <Screen title="Your places" headerVariant="large" />;
}
