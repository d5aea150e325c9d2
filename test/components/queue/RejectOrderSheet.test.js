import { screen, waitFor } from "@testing-library/react-native";

import { buildQueueEntry } from "../../factories/merchantQueue";
import { renderQueue } from "../../support/renderQueue";

const REJECT_ROUTE = "POST /merchant/orders/{order_id}/reject";

async function openRejectSheet({ option, customReason } = {}) {
	const { api, user } = await renderQueue([buildQueueEntry()]);
	await user.press(screen.getByRole("button", { name: "Reject, order 4827" }));
	const submitButton = await screen.findByRole("button", { name: "Reject order" });
	if (option) {
		await user.press(screen.getByRole("radio", { name: option }));
	}
	if (customReason) {
		await user.paste(await screen.findByLabelText("Your reason"), customReason);
	}
	return { api, user, submitForm: () => user.press(submitButton) };
}

test("RejectOrderSheet names the consequence", async () => {
	await openRejectSheet();

	expect(screen.getByText(/Sam R\. will see your reason and won't be charged/)).toBeOnTheScreen();
});

test.each([
	["An item is sold out", { option: "An item is sold out" }],
	["Power cut", { option: "Another reason", customReason: " Power cut " }],
])("RejectOrderSheet sends the reason %p", async (reason, input) => {
	const { api, submitForm } = await openRejectSheet(input);

	await submitForm();

	await waitFor(() => expect(api.getRequests(REJECT_ROUTE)).toMatchObject([{ body: { reason } }]));
});

test("RejectOrderSheet ignores an empty custom reason once a listed one is selected", async () => {
	const { api, user, submitForm } = await openRejectSheet({ option: "Another reason" });
	await user.press(screen.getByRole("radio", { name: "Too busy right now" }));

	await submitForm();

	await waitFor(() => expect(api.getRequests(REJECT_ROUTE)).toHaveLength(1));
});

test.each([
	["Choose a reason.", {}],
	["Tell the customer why.", { option: "Another reason", customReason: "  " }],
])("RejectOrderSheet shows %p instead of sending no reason", async (message, input) => {
	const { api, submitForm } = await openRejectSheet(input);

	await submitForm();

	expect(await screen.findByText(message)).toBeOnTheScreen();
	expect(api.getRequests(REJECT_ROUTE)).toEqual([]);
});

test("a rejection on this device leaves no notice", async () => {
	const { submitForm } = await openRejectSheet({ option: "Too busy right now" });

	await submitForm();

	await waitFor(() => expect(screen.queryAllByText("Reject order 4827?").length).toBe(0));
	expect(screen.queryByText(/^Order 4827/)).not.toBeOnTheScreen();
});

test("RejectOrderSheet keeps the typed reason after a failure", async () => {
	const { api, submitForm } = await openRejectSheet({
		option: "Another reason",
		customReason: "Power cut",
	});
	api.disconnectRoute(REJECT_ROUTE);

	await submitForm();

	await screen.findByText(/can't reach Swingby/);
	expect(screen.getByLabelText("Your reason")).toHaveDisplayValue("Power cut");
});

test("rejecting an order that was accepted on another device shows a notice", async () => {
	const { api, submitForm } = await openRejectSheet({ option: "Too busy right now" });
	api.failRoute(REJECT_ROUTE, {
		status: 409,
		code: "invalid_order_transition",
		details: { state: "accepted" },
	});

	await submitForm();

	expect(await screen.findByText(/already been accepted/)).toBeOnTheScreen();
});
