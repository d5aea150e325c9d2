import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { useCartStore } from "../../../src/stores/useCartStore";
import { buildOrder } from "../../factories/orders";
import { buildParticipant, buildRun } from "../../factories/runs";
import { buildTimestamp } from "../../factories/time";
import { findButton } from "../../support/findButton";
import { enableAirplaneMode } from "../../support/network";
import { expectRoute, renderApp, restartApp } from "../../support/renderApp";
import { RAMEN_LINE } from "../../support/renderCheckout";
import { buildRunRoute, renderRunDetail } from "../../support/renderRunDetail";

const PRIYA = buildParticipant();
const BEN = buildParticipant({ displayName: "Ben Ito" });
const CHOOSING_JON = buildParticipant({ displayName: "Jon Kim", orderState: null });
const SEND_ROUTE = "POST /runs/{run_id}/send";

const buildOwnRun = (overrides) =>
	buildRun({ isRunner: true, participants: [PRIYA, BEN], ...overrides });
const findHeading = (name) => screen.findByRole("heading", { name });
const readStorageKeys = async () => (await AsyncStorage.getAllKeys()).join();

function fillRunCart(run) {
	useCartStore.getState().attachRun(run);
	useCartStore.getState().addLine(run.restaurant, RAMEN_LINE);
}

test("acceptance check 6: once the run is sent, a member sees a hold of only their own total", async () => {
	const run = buildRun({ participants: [PRIYA, BEN], hasOrdered: true });
	run.myOrder = buildOrder({ runId: run.id });
	const { updateRun } = await renderRunDetail(run);

	await updateRun({ state: "sent", sentAt: buildTimestamp(0), promisedAt: buildTimestamp(12) });

	expect(await findHeading("Order sent")).toBeOnTheScreen();
	expect(screen.getByText("$15.75 on hold")).toBeOnTheScreen();
});

test("acceptance check 7: collection shows the runner's 14 points", async () => {
	const { updateRun } = await renderRunDetail(buildOwnRun({ state: "ready" }));

	await updateRun({ state: "collected", collectedAt: buildTimestamp(0), runnerPoints: 14 });

	expect(await findButton("You earned 14 points. See your rewards")).toBeOnTheScreen();
});

test("a run event changes a participant from Choosing to Paid", async () => {
	const { updateRun } = await renderRunDetail(buildOwnRun({ participants: [CHOOSING_JON] }));
	expect(screen.getByText("Choosing")).toBeOnTheScreen();

	await updateRun({ participants: [buildParticipant({ userId: CHOOSING_JON.userId })] });

	expect(await screen.findByText("Paid")).toBeOnTheScreen();
	expect(screen.getByText("2× Gyoza")).toBeOnTheScreen();
});

test("Show all expands a list of 30 participants", async () => {
	const participants = Array.from({ length: 30 }, () => buildParticipant());
	const { user } = await renderRunDetail(buildOwnRun({ participants }));
	expect(screen.getAllByText("Paid")).toHaveLength(6);

	await user.press(await findButton("Show all 30"));

	expect(screen.getAllByText("Paid")).toHaveLength(30);
});

test("Send order shows the pickup code when everyone has paid", async () => {
	const { user } = await renderRunDetail(buildOwnRun());

	await user.press(await findButton("Send order"));

	expect(await screen.findByTestId("pickup-code")).toHaveTextContent("4827");
});

test("Send order asks first while a colleague is choosing", async () => {
	const { api, user } = await renderRunDetail(buildOwnRun({ participants: [PRIYA, CHOOSING_JON] }));

	await user.press(await findButton("Send order"));

	expect(await findHeading("Jon is still choosing")).toBeOnTheScreen();
	expect(api.getRequests(SEND_ROUTE)).toHaveLength(0);
});

test("Send order asks first while the runner's own cart is unpaid", async () => {
	const run = buildOwnRun();
	fillRunCart(run);
	const { api, user } = await renderRunDetail(run);

	await user.press(await findButton("Send order"));

	expect(await findHeading("Your own food is still in your cart")).toBeOnTheScreen();
	expect(api.getRequests(SEND_ROUTE)).toHaveLength(0);
});

test("a runner without an order is offered notifications", async () => {
	const run = buildOwnRun({ state: "sent" });

	await renderApp({
		state: { runs: [run] },
		route: buildRunRoute(run),
		pushPermission: "undetermined",
	});

	expect(await findButton("Turn on notifications")).toBeOnTheScreen();
});

test("a link to another team's run leads to JoinTeam", async () => {
	const { user } = await renderApp({ route: buildRunRoute(buildRun()) });

	await user.press(await findButton("Join with a code"));

	await expectRoute("JoinTeam");
});

test("a user who is removed from the team sees a notice instead of its run", async () => {
	const run = buildRun();
	const { api } = await renderRunDetail(run);
	await findButton("Choose my food");
	api.state.runs = [];

	await act(async () => api.events.publish({ type: "team", id: run.teamId }));

	expect(await screen.findByText("Only its team can see this run")).toBeOnTheScreen();
});

test("Start another run passes the cancelled run's team to StartRun", async () => {
	const run = buildOwnRun({ state: "cancelled" });
	const { user } = await renderRunDetail(run);

	await user.press(await findButton("Start another run"));

	await expectRoute("StartRun", { teamId: run.teamId });
});

test("the runner of a cancelled run can order an unpaid cart alone", async () => {
	const run = buildOwnRun({ state: "cancelled" });
	fillRunCart(run);

	await renderRunDetail(run);

	expect(await findButton("Order on my own")).toBeOnTheScreen();
});

test("a failed Send order is reported", async () => {
	const { api, user } = await renderRunDetail(buildOwnRun());
	api.failRoute(SEND_ROUTE);

	await user.press(await findButton("Send order"));

	expect(await screen.findByText("Couldn't send the order")).toBeOnTheScreen();
});

test("Send order is disabled offline", async () => {
	const { api } = await renderRunDetail(buildOwnRun());

	enableAirplaneMode(api);

	expect(await findButton("Send order")).toBeDisabled();
});

test("Cancel run cancels after confirmation", async () => {
	const { user } = await renderRunDetail(buildOwnRun());
	await user.press(await findButton("Cancel run"));

	await user.press(await findButton("Yes, cancel it"));

	expect(await findHeading("Run cancelled")).toBeOnTheScreen();
});

test("a member who cancels their order can order again, without an event", async () => {
	const myOrder = buildOrder();
	const { api, user } = await renderRunDetail(buildRun({ myOrder }), { orders: [myOrder] });
	await user.press(await findButton("Cancel order"));
	api.state.runs[0].hasOrdered = false;

	await user.press(await findButton("Yes, cancel it"));

	expect(await findButton("Choose my food")).toBeOnTheScreen();
});

test("Share run shares the run's link", async () => {
	const run = buildRun();
	const { services, user } = await renderRunDetail(run);

	await user.press(await findButton("Share run"));

	expect(services.sharingService.shareText).toHaveBeenCalledWith({
		title: "Maya is going to Kumo Noodle Bar",
		text: expect.stringContaining(`runs/${run.id}`),
	});
});

test("the runner's order that continued alone opens OrderStatus", async () => {
	const myOrder = buildOrder();
	const { user } = await renderRunDetail(
		buildOwnRun({ state: "cancelled", cancellationCause: "no_colleague_orders", myOrder }),
		{ orders: [myOrder] },
	);

	await user.press(await findButton(/Order placed/));

	await expectRoute("OrderStatus", { orderId: myOrder.id });
});

test("Order on my own detaches the closed run and keeps the cart's lines", async () => {
	const run = buildRun({ state: "sent" });
	fillRunCart(run);
	const { user } = await renderRunDetail(run, { restaurants: [run.restaurant] });

	await user.press(await findButton("Order on my own"));

	await expectRoute("Restaurant");
	expect(useCartStore.getState()).toMatchObject({ run: null, lines: [{ name: RAMEN_LINE.name }] });
});

test("a member gets the pickup code once the runner's account is deleted", async () => {
	const deletedRunner = { runnerId: null, runnerName: null, participants: [PRIYA] };

	await renderRunDetail(buildRun({ state: "sent", myOrder: buildOrder(), ...deletedRunner }));

	expect(screen.getByTestId("pickup-code")).toHaveTextContent("4827");
});

test("a checked order stays checked after leaving the screen", async () => {
	const { user } = await renderRunDetail(buildOwnRun({ state: "sent" }));
	await user.press(screen.getByRole("checkbox", { name: /Priya/ }));

	await user.press(await findButton("Back"));
	await user.press(await screen.findByText("You're going to Kumo Noodle Bar"));

	expect(await screen.findByRole("checkbox", { name: /Priya/ })).toBeChecked();
});

test("after an offline cold start the runner has the code and checklist of a run that only Home showed", async () => {
	const run = buildOwnRun({ state: "sent" });
	const { api } = await renderApp({ state: { runs: [run] } });
	await waitFor(async () => expect(await readStorageKeys()).toContain(run.id));
	enableAirplaneMode(api);

	await restartApp({ api, route: buildRunRoute(run) });

	expect(await screen.findByTestId("pickup-code")).toHaveTextContent("4827");
	expect(screen.getByText("0 of 2 checked")).toBeOnTheScreen();
});

test("a finished run is removed from the device", async () => {
	const run = buildOwnRun({ state: "sent" });
	const { updateRun } = await renderRunDetail(run);
	await waitFor(async () => expect(await readStorageKeys()).toContain(run.id));

	await updateRun({ state: "cancelled" });

	await waitFor(async () => expect(await readStorageKeys()).not.toContain(run.id));
});

test("a runner who is offline past the cutoff gets the pickup code", async () => {
	const { api } = await renderRunDetail(buildOwnRun({ cutoffAt: buildTimestamp(-1) }));

	enableAirplaneMode(api);

	expect(await screen.findByTestId("pickup-code")).toHaveTextContent("4827");
});

test("a runner who is offline past the cutoff sees the drop-off note once", async () => {
	const { api } = await renderRunDetail(
		buildOwnRun({ cutoffAt: buildTimestamp(-1), dropOffNote: "Lobby" }),
	);

	enableAirplaneMode(api);

	await screen.findByTestId("pickup-code");
	expect(screen.getAllByText("Lobby")).toHaveLength(1);
});
