import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildAccount } from "../factories/account";
import { buildRestaurant } from "../factories/restaurants";
import { findButton } from "../support/findButton";
import { expectRoute, renderApp } from "../support/renderApp";

const RESTAURANT = buildRestaurant();
const LINK_URL = `swingby://restaurants/${RESTAURANT.id}`;

beforeEach(() => Linking.addEventListener.mockClear());

function openLink() {
	act(() =>
		Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: LINK_URL })),
	);
}

function renderAppForNewUser() {
	const account = buildAccount({ displayName: "" });
	return renderApp({
		state: { account, savedPlaces: [], restaurants: [RESTAURANT] },
		isSignedIn: false,
	});
}

async function completeSignUp(user) {
	await user.paste(screen.getByLabelText("Your e-mail"), "pat@example.com");
	await user.press(await findButton("Send me a code"));
	fireEvent.changeText((await screen.findAllByLabelText("Code digit"))[0], "004217");
	await user.paste(await screen.findByLabelText("Your name"), "Pat");
	await user.press(await findButton("Continue"));
	await user.paste(await screen.findByLabelText("Work address"), "415 mission");
	await user.press(await findButton(/415 Mission St/));
	await user.press(await findButton("Show places nearby"));
}

test("a link opens at once while signed in", async () => {
	await renderApp({ state: { restaurants: [RESTAURANT] } });

	openLink();

	await expectRoute("Restaurant", { restaurantId: RESTAURANT.id });
});

test("a link that started the app while signed out opens after sign-in and onboarding", async () => {
	Linking.getInitialURL.mockResolvedValueOnce(LINK_URL);
	const { user } = await renderAppForNewUser();

	await completeSignUp(user);

	await expectRoute("Restaurant", { restaurantId: RESTAURANT.id });
});

test("a link that reached the running app while signed out opens after sign-in and onboarding", async () => {
	const { user } = await renderAppForNewUser();
	openLink();

	await completeSignUp(user);

	await expectRoute("Restaurant", { restaurantId: RESTAURANT.id });
});
