import { act, screen, waitFor } from "@testing-library/react-native";

import { getCalendarDate } from "../../../../src/utils/calendarDates";
import { buildRestaurant } from "../../../factories/restaurants";
import { buildEmptySalesReport } from "../../../factories/sales";
import { findButton } from "../../../support/findButton";
import { expectRoute, renderApp } from "../../../support/renderApp";
import { createStaffApi } from "../../../support/renderQueue";

const REPORT_ROUTE = "GET /merchant/restaurants/{restaurant_id}/sales";

function renderSales(state) {
	return renderApp({
		api: createStaffApi(state),
		route: { name: "MerchantTabs", params: { screen: "MerchantSales" } },
	});
}

test("Sales derives the amounts before refunds and before tax", async () => {
	await renderSales();

	expect(await screen.findByText("5 accepted orders")).toBeOnTheScreen();
	expect(screen.getByText("$81.95")).toBeOnTheScreen();
	expect(screen.getByText("$60.00")).toBeOnTheScreen();
});

test("Today requests the restaurant's local date", async () => {
	const timeZone = "Pacific/Kiritimati";
	const { api, user } = await renderSales({ merchantRestaurants: [buildRestaurant({ timeZone })] });

	await user.press(await screen.findByRole("tab", { name: "Today" }));

	const today = getCalendarDate(Date.now(), timeZone);
	await waitFor(() =>
		expect(api.getRequests(REPORT_ROUTE).at(-1).query).toEqual({ from: today, to: today }),
	);
});

test("Today moves to the new date at midnight", async () => {
	jest.useFakeTimers({
		now: Date.parse("2027-03-08T23:58:00-08:00"),
		doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
	});
	const { user } = await renderSales();
	await user.press(await screen.findByRole("tab", { name: "Today" }));
	await screen.findByText("Mar 8, 2027");

	await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));

	expect(screen.getByText("Mar 9, 2027")).toBeOnTheScreen();
});

test("a period with only a refund shows that refund", async () => {
	await renderSales({
		salesReport: buildEmptySalesReport({ refundCount: 1, refundedCents: 1595 }),
	});

	expect(await screen.findByText("−$15.95")).toBeOnTheScreen();
});

test("a period without orders links to the order history", async () => {
	const { user } = await renderSales({ salesReport: buildEmptySalesReport() });

	await user.press(await findButton("See order history"));

	await expectRoute("OrderHistory");
});

test("Export CSV shares the server's bytes", async () => {
	const { api, services, user } = await renderSales();

	await user.press(await findButton("Export CSV"));

	await waitFor(() => expect(services.sharingService.shareFile).toHaveBeenCalled());
	const [{ bytes }] = services.sharingService.shareFile.mock.lastCall;
	expect([...bytes]).toEqual([...Buffer.from(api.state.salesCsv)]);
});

test("a failed export shows an error", async () => {
	const { api, user } = await renderSales();
	api.failRoute(`${REPORT_ROUTE}.csv`);

	await user.press(await findButton("Export CSV"));

	expect(await screen.findByText("Couldn't export your sales")).toBeOnTheScreen();
});
