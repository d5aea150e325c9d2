import { createCustomer } from "./setup/accounts";
import { createRestaurant } from "./setup/restaurants";
import { acceptRun, markRunCollected, markRunReady, placeRunOrder, startRun } from "./setup/runs";
import { createTeam } from "./setup/teams";
import { expect, test } from "./support/fixtures";

test.use({ isSeeded: false });

test("acceptance check 7: a collected run with two colleague orders earns the runner 14 points", async ({
	api,
	openApp,
}) => {
	const merchant = await createRestaurant(api);
	const runner = await createCustomer(api, { displayName: "Maya Okafor" });
	const members = [
		await createCustomer(api),
		await createCustomer(api, { displayName: "Priya Nair" }),
	];
	const run = await startRun(runner, await createTeam(runner, members), merchant);
	const path = `/runs/${run.id}`;
	const runnerPage = await openApp(runner, { path });
	const memberPages = [];
	for (const member of members) {
		memberPages.push(await openApp(member, { path }));
		await placeRunOrder(member, merchant, run);
	}
	await runnerPage.getByText("You'll earn 14 points").waitFor();
	await runnerPage.getByRole("button", { name: "Send order" }).click();
	await runnerPage.getByRole("heading", { name: "Order sent" }).waitFor();
	await acceptRun(merchant.owner, run);
	await markRunReady(merchant.owner, run);

	await markRunCollected(merchant.owner, run);

	await expect(runnerPage.getByRole("button", { name: "You earned 14 points. See" })).toBeVisible();
	expect(await runner.api.get("/rewards")).toMatchObject({ pointsBalance: 14 });
	for (const page of memberPages) {
		await expect(page.getByRole("heading", { name: "On its way to you" })).toBeVisible();
	}
});
