import Screen from "../ui/Screen";

export default function VerifyCodeScreen() {
	return <Screen title="Enter your code" />;
}
