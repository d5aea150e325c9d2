import { interceptRoute } from "../support/network";
import { createCustomer } from "./accounts";

/** Crashes Home with a malformed restaurant list, restores that route and returns the page. */
export async function openCrashedApp({ api, openApp }, customerOptions) {
	const page = await openApp(await createCustomer(api, customerOptions), {
		path: null,
		expectedProblemPattern: /TypeError/,
	});
	const restoreRoute = await interceptRoute(page, "GET /restaurants", (interception) =>
		interception.fulfill({ json: { items: [{ id: "malformed" }], nextCursor: null } }),
	);
	await page.goto("/");
	await page.getByRole("button", { name: "Start again" }).waitFor();
	await restoreRoute();
	return page;
}
