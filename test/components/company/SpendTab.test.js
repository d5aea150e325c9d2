import { Buffer } from "node:buffer";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildSpendGroup, buildSpendReport } from "../../factories/companySpend";
import { pickDate } from "../../support/datePicker";
import { findButton } from "../../support/findButton";
import { renderPortal } from "../../support/renderPortal";

const REPORT_ROUTE = "GET /companies/{company_id}/spend";
const EXPORT_ROUTE = "GET /companies/{company_id}/spend.csv";
const RANGE = { from: "2025-03-03", to: "2025-03-09" };

async function enterRange(user, { from, to }) {
	await user.press(await findButton(/change dates/));
	await pickDate("Start date", from);
	await pickDate("End date", to);
}

async function selectRange(user, range) {
	await enterRange(user, range);
	await user.press(await findButton("Show these dates"));
}

test("Spend shows the total and the share of people who ordered", async () => {
	await renderPortal();

	expect(await screen.findByLabelText("Total spent: $42.50, 3 orders")).toBeOnTheScreen();
	expect(screen.getByLabelText(/^People ordering: 1 of 4/)).toBeOnTheScreen();
});

test("Spend shows an empty state for a period without orders", async () => {
	await renderPortal({ state: { spendReport: buildSpendReport({ totalCents: 0 }) } });

	expect(await screen.findByText("Nothing spent in this period")).toBeOnTheScreen();
});

test("Spend offers a retry if a period fails to load", async () => {
	const { api, user } = await renderPortal();
	api.failRoute(REPORT_ROUTE);

	await user.press(await findButton("Previous period"));

	expect(await findButton("Try again")).toBeOnTheScreen();
});

test("Previous period requests the range before the selected one", async () => {
	const { api, user } = await renderPortal();
	await selectRange(user, RANGE);

	await user.press(await findButton("Previous period"));

	await waitFor(() =>
		expect(api.getRequests(REPORT_ROUTE).at(-1).query).toEqual({
			from: "2025-02-24",
			to: "2025-03-02",
		}),
	);
});

test("the range sheet refuses an end date before the start date", async () => {
	const { user } = await renderPortal();

	await enterRange(user, { from: RANGE.to, to: RANGE.from });

	expect(screen.getByText("Choose an end date on or after the start")).toBeOnTheScreen();
	expect(await findButton("Show these dates")).toBeDisabled();
});

test("the chart shows the value of a touched bar", async () => {
	await renderPortal();
	const chart = await screen.findByRole("adjustable", { name: "Daily spend" });
	fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });

	fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 40 } });

	expect(chart).toHaveAccessibilityValue({ text: "Mon, Mar 2 · $15.00" });
});

test("the chart moves to the next bar for a screen reader's increment action", async () => {
	await renderPortal();
	const chart = await screen.findByRole("adjustable", { name: "Daily spend" });

	fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

	expect(chart).toHaveAccessibilityValue({ text: "Wed, Mar 4 · $0.00" });
});

test("See all finds one person among 2,000", async () => {
	const people = Array.from({ length: 2000 }, (_, index) =>
		buildSpendGroup({ name: `Person ${index}` }),
	);
	const { user } = await renderPortal({ state: { spendReport: buildSpendReport({ people }) } });
	await user.press(await findButton("Top people: See all 2,000"));

	await user.paste(await screen.findByLabelText("Search by name or e-mail"), "1999");

	expect(await screen.findByText("Person 1999")).toBeOnTheScreen();
});

test("Export requests the selected range and grouping", async () => {
	const { api, user } = await renderPortal();
	await selectRange(user, RANGE);
	await user.press(await findButton("Export"));
	await user.press(await screen.findByRole("radio", { name: /^By person/ }));

	await user.press(await findButton("Share CSV file"));

	await waitFor(() =>
		expect(api.getRequests(EXPORT_ROUTE)[0].query).toEqual({ ...RANGE, groupBy: "person" }),
	);
});

test("Export shares the server's bytes, including the byte-order mark", async () => {
	const spendCsv = "\uFEFFRosa Marín";
	const { services, user } = await renderPortal({ state: { spendCsv } });
	await user.press(await findButton("Export"));

	await user.press(await findButton("Share CSV file"));

	await waitFor(() => expect(services.sharingService.shareFile).toHaveBeenCalled());
	const [{ bytes }] = services.sharingService.shareFile.mock.lastCall;
	expect([...bytes]).toEqual([...Buffer.from(spendCsv)]);
});

test("Export explains a report that is too large", async () => {
	const { api, user } = await renderPortal();
	api.failRoute(EXPORT_ROUTE, { status: 422, code: "report_too_large" });
	await user.press(await findButton("Export"));

	await user.press(await findButton("Share CSV file"));

	expect(await screen.findByText(/too many orders for one file/)).toBeOnTheScreen();
});
