import Screen from "../../ui/Screen";

export default function MerchantQueueScreen() {
	return <Screen title="Orders" headerVariant="large" />;
}
