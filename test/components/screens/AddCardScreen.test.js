import { screen } from "@testing-library/react-native";

import { ApiError } from "../../../src/services/api/ApiError";
import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";
import { renderCheckout } from "../../support/renderCheckout";

const EXPIRY_YEAR = new Date().getFullYear() + 3;

function renderAddCard() {
	return renderApp({ route: { name: "AddCard" } });
}

async function fillCard(user, { number = "5555555555554444" } = {}) {
	await user.paste(await screen.findByLabelText("Card number"), number);
	await user.paste(screen.getByLabelText("Expiry date"), `4/${EXPIRY_YEAR}`);
	await user.paste(screen.getByLabelText("CVC"), "123");
}

test("Save card sends the API the token and the label, but neither the number nor the CVC", async () => {
	const { api, user } = await renderAddCard();
	await fillCard(user);
	await user.press(screen.getByRole("tab", { name: "Company" }));

	await user.press(await findButton("Save card"));

	await expectRoute("Home");
	expect(api.getRequests("POST /payment-methods")[0].body).toEqual({
		providerRef: expect.stringMatching(/^fake_4444_/),
		brand: "Mastercard",
		last4: "4444",
		expMonth: 4,
		expYear: EXPIRY_YEAR,
		label: "company",
	});
});

test("Save card refuses a mistyped number without calling the vault", async () => {
	const { services, user } = await renderAddCard();
	const tokenize = jest.spyOn(services.cardVault, "tokenize");
	await fillCard(user, { number: "5555555555554445" });

	await user.press(await findButton("Save card"));

	expect(await screen.findByText("That card number doesn't look right")).toBeOnTheScreen();
	expect(tokenize).not.toHaveBeenCalled();
});

test("a refusal by the vault is shown, and the typed number stays", async () => {
	const { services, user } = await renderAddCard();
	jest
		.spyOn(services.cardVault, "tokenize")
		.mockRejectedValue(new ApiError({ code: "invalid_card", message: "POST /tokens failed" }));
	await fillCard(user);

	await user.press(await findButton("Save card"));

	expect(await screen.findByText(/That card wasn't accepted/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Card number")).toHaveDisplayValue("5555 5555 5555 4444");
});

test("Save card after a server error repeats the same token", async () => {
	const { api, user } = await renderAddCard();
	const restoreRoute = api.failRoute("POST /payment-methods");
	await fillCard(user);
	await user.press(await findButton("Save card"));
	await screen.findByText(/Something went wrong/);
	restoreRoute();

	await user.press(await findButton("Save card"));

	await expectRoute("Home");
	const [firstRequest, secondRequest] = api.getRequests("POST /payment-methods");
	expect(secondRequest.body.providerRef).toBe(firstRequest.body.providerRef);
});

test("Back with typed details asks before discarding them", async () => {
	const { user } = await renderAddCard();
	await fillCard(user);

	await user.press(await findButton("Back"));

	expect(await screen.findByText("Discard this card?")).toBeOnTheScreen();
});

test("a card added from Checkout is selected there instead of the default", async () => {
	const { user } = await renderCheckout();
	await user.press(await screen.findByText("Visa ···· 4242"));
	await user.press(await findButton("Add a card"));
	await fillCard(user);

	await user.press(await findButton("Save card"));

	expect(await findButton(/Mastercard ···· 4444/)).toBeOnTheScreen();
});
