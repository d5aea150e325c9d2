import Screen from "../ui/Screen";

export default function AccountScreen() {
	return <Screen title="Account" headerVariant="large" />;
}
