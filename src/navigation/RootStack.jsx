import { createNativeStackNavigator } from "@react-navigation/native-stack";

import PlacedCartListener from "./PlacedCartListener";
import PushListener from "./PushListener";
import { SIGNED_IN_ROUTES } from "./routes";
import { CUSTOMER_TABS_ROUTE } from "./routes/customerTabs";
import { RESTAURANT_SETUP_ROUTE } from "./routes/merchantSetup";
import { MERCHANT_TABS_ROUTE } from "./routes/merchantTabs";
import {
	DISPLAY_NAME_ROUTE,
	LAUNCH_ROUTE,
	PLACES_SETUP_ROUTE,
	SIGN_IN_ROUTES,
} from "./routes/onboarding";
import { useNavigationStage } from "./useNavigationStage";

const Stack = createNativeStackNavigator();

// When the stage changes, the navigator drops the routes that are gone and opens the first one.
const ROUTES_BY_STAGE = {
	signedOut: SIGN_IN_ROUTES,
	loading: [LAUNCH_ROUTE],
	displayName: [DISPLAY_NAME_ROUTE],
	placesSetup: [PLACES_SETUP_ROUTE, RESTAURANT_SETUP_ROUTE],
	customer: [CUSTOMER_TABS_ROUTE, ...SIGNED_IN_ROUTES],
	staff: [MERCHANT_TABS_ROUTE, CUSTOMER_TABS_ROUTE, ...SIGNED_IN_ROUTES],
};

export default function RootStack() {
	const stage = useNavigationStage();

	return (
		<>
			<Stack.Navigator
				screenOptions={{ headerShown: false }}
				// Holds the link that started the app until its route exists, after loading or sign-in.
				UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
			>
				{ROUTES_BY_STAGE[stage].map(({ name, getComponent, options }) => (
					<Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
				))}
			</Stack.Navigator>
			{(stage === "customer" || stage === "staff") && (
				<>
					<PushListener />
					<PlacedCartListener />
				</>
			)}
		</>
	);
}
