import { useCartStore } from "../../src/stores/useCartStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { buildOrderLine } from "../factories/orders";
import { buildRestaurant } from "../factories/restaurants";
import { expectRoute, renderApp } from "../support/renderApp";

async function renderAndExpireSession() {
	const app = await renderApp();
	app.api.failRoute("GET /account", { status: 401, code: "unauthenticated" });
	app.api.events.publish({ type: "account", id: app.api.state.account.id });
	await expectRoute("SignIn");
	return app;
}

test("the end of a session deletes the stored token", async () => {
	const { services } = await renderAndExpireSession();

	expect(await services.tokenStorage.getToken()).toBeNull();
});

test("the end of a session clears the cart", async () => {
	useCartStore.getState().addLine(buildRestaurant(), buildOrderLine());

	await renderAndExpireSession();

	expect(useCartStore.getState().lines).toEqual([]);
});

test("the end of a session closes the WebSocket", async () => {
	const { api } = await renderAndExpireSession();

	expect(api.events.getConnectionCount()).toBe(0);
});

test("the next session waits for its own account instead of using the cached one", async () => {
	const { api } = await renderAndExpireSession();
	api.holdRoute("GET /account");

	useSessionStore.getState().startSession("next-token");

	await expectRoute("Launch");
});
