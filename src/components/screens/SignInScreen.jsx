import Screen from "../ui/Screen";

export default function SignInScreen() {
	return <Screen title="Sign in" headerVariant="large" />;
}
