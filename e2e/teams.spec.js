import { createCustomer, signUp } from "./setup/accounts";
import { createRestaurant } from "./setup/restaurants";
import { createTeam } from "./setup/teams";
import { expect, test } from "./support/fixtures";

test("an invite link joins its team after a confirmation", async ({ api, openApp }) => {
	const team = await createTeam(await signUp(api));
	const page = await openApp(await createCustomer(api), {
		path: `/join/${team.inviteCode.toLowerCase()}`,
	});
	await page.getByRole("heading", { name: "Join Design team?" }).waitFor();

	await page.getByRole("button", { name: "Join team" }).click();

	await expect(page.getByRole("heading", { name: "Design team", exact: true })).toBeVisible();
	await expect(page.getByText("2 members")).toBeVisible();
});

test("a rotated invite code no longer joins the team", async ({ api, openApp }) => {
	const owner = await createCustomer(api);
	const colleague = await signUp(api);
	const { id, inviteCode } = await createTeam(owner);
	const page = await openApp(owner, { path: `/teams/${id}` });

	await page.getByRole("button", { name: "Get a new code" }).click();
	await page.getByRole("button", { name: "Replace code" }).click();

	await expect(page.getByText(inviteCode)).toBeHidden();
	await expect(colleague.api.post("/teams/join", { inviteCode })).rejects.toThrow(
		"invalid_invite_code",
	);
});

test("Start run creates a run that teammates see, and opens it", async ({ api, openApp }) => {
	const runner = await createCustomer(api);
	const member = await signUp(api);
	await createTeam(runner, [member]);
	const { restaurant } = await createRestaurant(api);
	const page = await openApp(runner, { path: `/start-run?restaurantId=${restaurant.id}` });

	await page.getByRole("radio", { name: "30 min" }).click();
	await page.getByLabel("Drop-off note").fill("4th floor kitchen");
	await page.getByRole("button", { name: "Start run" }).click();

	await expect(page).toHaveURL(/\/runs\//);
	const [run] = (await member.api.get("/runs", { status: "active" })).items;
	expect(run).toMatchObject({ restaurantId: restaurant.id, dropOffNote: "4th floor kitchen" });
	expect(Date.parse(run.cutoffAt) - Date.parse(run.createdAt)).toBe(30 * 60_000);
});
