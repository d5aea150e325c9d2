export const SIGN_IN_ROUTES = [
	{
		name: "SignIn",
		getComponent: () => require("../../components/screens/SignInScreen").default,
		options: { animation: "fade" },
	},
	{
		name: "VerifyCode",
		getComponent: () => require("../../components/screens/VerifyCodeScreen").default,
	},
];

export const LAUNCH_ROUTE = {
	name: "Launch",
	getComponent: () => require("../../components/screens/LaunchScreen").default,
	options: { animation: "fade" },
};

export const DISPLAY_NAME_ROUTE = {
	name: "DisplayName",
	getComponent: () => require("../../components/screens/DisplayNameScreen").default,
};

export const PLACES_SETUP_ROUTE = {
	name: "PlacesSetup",
	getComponent: () => require("../../components/screens/PlacesSetupScreen").default,
};
