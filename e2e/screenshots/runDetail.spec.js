import { createCustomer } from "../setup/accounts";
import { setClock } from "../setup/clock";
import { rejectOrder } from "../setup/merchantQueue";
import { buildCartLine, placeCollectedOrder } from "../setup/orders";
import { createRestaurant } from "../setup/restaurants";
import {
	acceptRun,
	cancelRun,
	completeRun,
	joinRun,
	markRunCollected,
	markRunReady,
	placeRunOrder,
	rejectRun,
	sendRun,
	startRun,
} from "../setup/runs";
import { createTeam } from "../setup/teams";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { disconnectRoute, enableAirplaneMode, holdRoute } from "../support/network";

const FIRST_NAMES = ["Ana", "Ben", "Chloe", "Dev", "Elif", "Femi", "Grace", "Hugo", "Ines", "Jon"];
const LAST_NAMES = ["Kim", "Nair", "Featherstonehaugh-Villanueva"];

test.use({ isSeeded: false });

async function createScenario(api, memberNames = ["Sam Rivera", "Priya Nair", "Jon Kim"]) {
	const merchant = await createRestaurant(api);
	const runner = await createCustomer(api, { displayName: "Maya Okafor" });
	const members = [];
	// Sequential, because 30 concurrent sign-ups can exceed the timeout of the connection pool.
	for (const displayName of memberNames) {
		members.push(await createCustomer(api, { displayName }));
	}
	const team = await createTeam(runner, members);
	const run = await startRun(runner, team, merchant, { dropOffNote: "4th floor kitchen" });
	return { merchant, runner, members, team, run, path: `/runs/${run.id}` };
}

async function captureWithText(page, text, name) {
	await page.getByText(text).filter({ visible: true }).first().waitFor();
	await captureScreen(page, name);
}

function clickButton(page, name) {
	return page.getByRole("button", { name }).click();
}

test("run detail, for the runner", async ({ api, openApp }) => {
	const { merchant, runner, members, run, path } = await createScenario(api);
	const page = await openApp(runner, { path });
	await captureWithText(page, "Nobody has joined yet", "run-runner-empty");

	await setClock(api, Date.now() + 150_000);
	await placeRunOrder(runner, merchant, run);
	await placeRunOrder(members[0], merchant, run, {
		lines: merchant.menuItems.map((menuItem) => buildCartLine(menuItem)),
	});
	const order = await placeRunOrder(members[1], merchant, run);
	await joinRun(members[2], run);
	await captureWithText(page, "Choosing", "run-runner-open");

	await clickButton(page, "Send order");
	await captureWithText(page, "Jon is still choosing", "run-runner-send-dialog");

	await clickButton(page, "Send anyway");
	await captureWithText(page, "Order sent", "run-runner-sent");

	await rejectOrder(merchant.owner, order);
	await acceptRun(merchant.owner, run);
	await markRunReady(merchant.owner, run);
	await page.getByRole("checkbox", { name: "Maya Okafor" }).click();
	await captureWithText(page, "Ready to collect", "run-runner-ready");

	await markRunCollected(merchant.owner, run);
	await captureWithText(page, "Run complete", "run-runner-collected");
});

test("run detail, for a member", async ({ api, openApp }) => {
	const { merchant, runner, members, team, run } = await createScenario(api);
	const [member, colleague] = members;
	await placeCollectedOrder(member, merchant);
	await placeRunOrder(colleague, merchant, run);
	const page = await openApp(member);
	await captureWithText(page, "Maya is going to", "run-home-card");

	await joinRun(member, run);
	await clickButton(page, "Maya is going to");
	await captureWithText(page, "Choosing", "run-member-open");

	await placeRunOrder(member, merchant, run);
	await captureWithText(page, "Subtotal", "run-member-paid");

	await sendRun(runner, run);
	await acceptRun(merchant.owner, run);
	await captureWithText(page, /^Ready at/, "run-member-preparing");

	await markRunReady(merchant.owner, run);
	await captureWithText(page, "You can stay put", "run-member-ready");

	await markRunCollected(merchant.owner, run);
	await captureWithText(page, "no points to give", "run-member-no-points");

	await completeRun(member, team, merchant, colleague);
	await page.getByText("Give 3 points").waitFor();
	await page.getByText("Your run is ready").waitFor({ state: "hidden" });
	await captureWithText(page, "Give 3 points", "run-member-give-points");

	await clickButton(page, "Give 3 points");
	await captureWithText(page, "You gave 3 points", "run-member-points-given");
});

test("run detail, ended early for the runner", async ({ api, openApp }) => {
	const { merchant, runner, members, team, run, path } = await createScenario(api);
	await placeRunOrder(runner, merchant, run);
	const page = await openApp(runner, { path });
	await clickButton(page, "Cancel run");
	await captureWithText(page, "Cancel this run?", "run-cancel-dialog");

	await clickButton(page, "Keep run");
	await sendRun(runner, run);
	await captureWithText(page, "went ahead on its own", "run-continued-alone");

	await clickButton(page, "Back");
	const rejectedRun = await startRun(runner, team, merchant);
	await placeRunOrder(members[0], merchant, rejectedRun);
	await sendRun(runner, rejectedRun);
	await clickButton(page, "You're going to");
	await rejectRun(merchant.owner, rejectedRun);
	await captureWithText(page, "This run is off", "run-rejected");
});

test("run detail, ended early for a member", async ({ api, openApp }) => {
	const { merchant, runner, members, team, run, path } = await createScenario(api);
	const [member, colleague] = members;
	await placeRunOrder(member, merchant, run);
	await cancelRun(runner, run);
	const page = await openApp(member, { path });
	await captureWithText(page, "Run cancelled", "run-cancelled");

	async function openNewRun() {
		await clickButton(page, "Back");
		const newRun = await startRun(runner, team, merchant);
		await placeRunOrder(colleague, merchant, newRun);
		await clickButton(page, "1 joined");
		return newRun;
	}

	await sendRun(runner, await openNewRun());
	await captureWithText(page, "This run has closed", "run-member-not-ordered");

	const lastRun = await openNewRun();
	const order = await placeRunOrder(member, merchant, lastRun);
	await sendRun(runner, lastRun);
	await rejectOrder(merchant.owner, order, "We're out of ramen");
	await captureWithText(page, "out of ramen", "run-member-rejected");
});

test("run detail, with 30 people, from loading to its cutoff", async ({ api, openApp }) => {
	const names = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`));
	const { merchant, runner, members, run, path } = await createScenario(api, names.slice(1));
	await joinRun(members.at(-1), run);
	for (const member of [runner, ...members.slice(0, -1)]) {
		await placeRunOrder(member, merchant, run);
	}
	const page = await openApp(runner, { path: null });
	await page.clock.install();
	const restoreRoute = await disconnectRoute(page, "GET /runs/{id}");
	await page.goto(path);
	await captureWithText(page, "That didn't load", "run-failed");

	await restoreRoute();
	const releaseRequest = await holdRoute(page, "GET /runs/{id}");
	await clickButton(page, "Try again");
	await captureScreen(page, "run-loading");

	releaseRequest();
	await captureWithText(page, "Show all 30", "run-large-open");

	const disableAirplaneMode = await enableAirplaneMode(page);
	await page.clock.fastForward("10:00");
	await captureWithText(page, "Time's up", "run-cutoff-offline");

	await sendRun(runner, run);
	await disableAirplaneMode();
	await page.getByRole("checkbox", { name: "Dev Kim" }).click();
	await captureScreen(page, "run-large-checklist");
});

test("run detail, for a user outside the team", async ({ api, openApp }) => {
	const { path } = await createScenario(api, []);
	const page = await openApp(await createCustomer(api), { path });
	await captureWithText(page, "Only its team", "run-not-member");
});
