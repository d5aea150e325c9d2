import { createCustomer } from "../setup/accounts";
import {
	getPayButton,
	openCheckout,
	payWithLostResponse,
	stopAcceptingOrders,
	updateMenuItem,
} from "../setup/checkout";
import { setClock } from "../setup/clock";
import { placeCollectedOrder, placeOrder } from "../setup/orders";
import { createRestaurant } from "../setup/restaurants";
import { addCard, typeCard } from "../setup/wallet";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { disconnectRoute, enableAirplaneMode, holdRoute } from "../support/network";

test.use({ isSeeded: false });

async function captureWhenVisible(locator, name) {
	await expect(locator).toBeVisible();
	await captureScreen(locator.page(), name);
}

test("checkout, from a decline to a lost response", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	await addCard(customer, { last4: "0002", brand: "Mastercard", label: "company" });
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, merchant);
	await captureWhenVisible(getPayButton(page), "checkout");

	await page.getByText("Visa ···· 4242").click();
	await captureWhenVisible(page.getByText("Pay with"), "checkout-cards");

	await page.getByRole("radio", { name: /0002/ }).click();
	await getPayButton(page).click();
	await captureWhenVisible(page.getByText("Your card was declined"), "checkout-declined");

	await getButton(page, "Choose another card").click();
	await page.getByRole("radio", { name: /4242/ }).click();
	const restoreLookupRoute = await payWithLostResponse(page);
	await captureScreen(page, "checkout-unconfirmed");

	await getButton(page, "Increase Gyoza").click();
	await restoreLookupRoute();
	await captureWhenVisible(getButton(page, "View that order"), "checkout-earlier-order");
});

test("checkout, refusals", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const [ramen, gyoza] = merchant.menuItems;
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, merchant);
	await getPayButton(page).waitFor();

	await updateMenuItem(merchant, ramen, { priceCents: 1650 });
	await getPayButton(page).click();
	await captureWhenVisible(getButton(page, /^Confirm and pay/), "checkout-total-changed");

	await updateMenuItem(merchant, gyoza, { available: false });
	await getButton(page, /^Confirm and pay/).click();
	await captureWhenVisible(page.getByText("Sold out"), "checkout-unavailable");

	const restoreQuoteRoute = await disconnectRoute(page, "POST /orders/quote");
	await getButton(page, "Remove").click();
	await captureWhenVisible(getButton(page, "Try again"), "checkout-failed");

	await restoreQuoteRoute();
	await getButton(page, "Try again").click();
	await getPayButton(page).waitFor();
	await stopAcceptingOrders(merchant);
	await getPayButton(page).click();
	await captureWhenVisible(getButton(page, "Try again"), "checkout-closed");

	await getButton(page, "Remove Tonkotsu ramen").click();
	await captureWhenVisible(getButton(page, "Keep it"), "checkout-remove-line");

	await getButton(page, "Remove").click();
	await captureWhenVisible(page.getByText("Your cart is empty"), "checkout-empty");
});

test("checkout, pickup slots around midnight", async ({ api, openApp }) => {
	await setClock(api, "2030-03-01T22:05:00-08:00");
	const merchant = await createRestaurant(api, { slotCapacity: 1 });
	const otherCustomer = await createCustomer(api);
	await placeOrder(otherCustomer, merchant, { pickupAt: "2030-03-01T23:00:00-08:00" });
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, merchant);

	await page.getByRole("tab", { name: "Choose a time" }).click();
	await captureWhenVisible(page.getByRole("radio", { name: "11:00 pm, full" }), "checkout-slots");

	await page.getByRole("radio", { name: "12:15 am" }).click();
	await getPayButton(page).waitFor();
	await placeOrder(otherCustomer, merchant, { pickupAt: "2030-03-02T00:15:00-08:00" });
	await getPayButton(page).click();
	await captureWhenVisible(getButton(page, "Change time"), "checkout-slot-gone");
});

test("checkout without a card, and adding one", async ({ api, openApp }) => {
	const customer = await createCustomer(api, { hasCard: false });
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, await createRestaurant(api));
	await captureWhenVisible(getButton(page, "Add a card"), "checkout-no-card");

	await getButton(page, "Add a card").click();
	await captureWhenVisible(getButton(page, "Save card"), "add-card");

	await getButton(page, "Save card").click();
	await captureWhenVisible(page.getByText("Enter the card number"), "add-card-invalid");

	await typeCard(page, "5555555555554444");
	await page.getByRole("tab", { name: "Company" }).click();
	await captureScreen(page, "add-card-filled");

	await disconnectRoute(page, "POST /payment-methods");
	await getButton(page, "Save card").click();
	await captureWhenVisible(page.getByText("We can't reach Swingby"), "add-card-failed");
});

test("checkout, loading", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await holdRoute(page, "GET /restaurants/{id}");
	await openCheckout(page, customer, await createRestaurant(api));
	await captureWhenVisible(page.getByRole("heading", { name: "Checkout" }), "checkout-loading");
});

test("checkout, paying", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, await createRestaurant(api));
	await holdRoute(page, "POST /orders");
	await getPayButton(page).click();
	await captureWhenVisible(getButton(page, "Paying"), "checkout-paying");
});

test("checkout with a stamp reward, then offline", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api, { loyaltyEnabled: true, stampsForReward: 1 });
	const customer = await createCustomer(api);
	await placeCollectedOrder(customer, merchant);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, { ...merchant, menuItems: [merchant.menuItems[1]] });
	await page.getByRole("switch", { name: "Use stamp reward" }).click();
	await captureWhenVisible(getButton(page, "Place order"), "checkout-reward-free");

	await getButton(page, "Increase Gyoza").click();
	await captureWhenVisible(getPayButton(page), "checkout-reward");

	await enableAirplaneMode(page);
	await captureWhenVisible(
		page.getByText("You're offline. Your cart is saved."),
		"checkout-offline",
	);

	await getButton(page, "Increase Gyoza").click();
	await captureWhenVisible(getButton(page, "Pay"), "checkout-offline-edited");
});
