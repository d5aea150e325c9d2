import Screen from "../ui/Screen";

export default function DisplayNameScreen() {
	return <Screen title="Your name" headerVariant="large" />;
}
