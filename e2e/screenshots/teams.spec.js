import { COLLEAGUE_LOGINS, SAMPLE_ADDRESS, SAMPLE_TEAM } from "../../dev/testLogins";
import { createCustomer, signUp } from "../setup/accounts";
import { createRestaurant } from "../setup/restaurants";
import { cancelRun, completeRun, startRun } from "../setup/runs";
import { createTeam } from "../setup/teams";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { enableAirplaneMode, failRoute, holdRoute } from "../support/network";

test("teams loading", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: null });
	await holdRoute(page, "GET /teams");
	await page.goto("/teams");
	await expect(page.getByRole("heading", { name: "Teams" })).toBeVisible();
	await captureScreen(page, "teams-loading");
});

test("a first team", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), {
		path: `/join/${SAMPLE_TEAM.inviteCode}`,
	});
	await expect(page.getByText("Join Design team?")).toBeVisible();
	await captureScreen(page, "join-team-link");

	await getButton(page, "Back").click();
	await page.getByLabel("Teams").click();
	await expect(page.getByText("One walks, everyone eats")).toBeVisible();
	await captureScreen(page, "teams-empty");

	await getButton(page, "Join with a code").click();
	await captureScreen(page, "join-team");

	await page.getByLabel("Invite code").fill("000000");
	await expect(page.getByText("No team has that code")).toBeVisible();
	await captureScreen(page, "join-team-invalid");

	await getButton(page, "Back").click();
	await getButton(page, "Create team").click();
	await page.getByLabel("Team name").fill("Customer operations, fourth floor east");
	await captureScreen(page, "team-create");

	await getButton(page, "Create").click();
	await expect(page.getByText("It's just you so far")).toBeVisible();
	await captureScreen(page, "team-new");
});

test("a team with runs and members", async ({ api, openApp }) => {
	const owner = await createCustomer(api);
	const members = await Promise.all(
		Object.values(COLLEAGUE_LOGINS).map(({ displayName }) => signUp(api, { displayName })),
	);
	const team = await createTeam(owner, members);
	const otherTeam = await createTeam(members[0], [owner], { name: "Friday lunch" });
	const merchant = await createRestaurant(api);
	await cancelRun(members[1], await startRun(members[1], team, merchant));
	const taqueria = await createRestaurant(api, { name: "La Esquina", cuisines: ["mexican"] });
	await completeRun(members[2], team, taqueria, owner);
	await startRun(members[0], team, merchant);
	const page = await openApp(owner, { path: "/teams" });
	await expect(page.getByText("Happening now")).toBeVisible();
	await captureScreen(page, "teams");

	await getButton(page, /^Design team/).click();
	await expect(page.getByText("Cancelled")).toBeVisible();
	await captureScreen(page, "team");

	await getButton(page, "Invite to Design team").click();
	await captureScreen(page, "team-invite");

	await getButton(page, "Get a new code").click();
	await captureScreen(page, "team-rotate-code");

	await getButton(page, "Keep this code").click();
	await getButton(page, "Close").click();
	await page.getByRole("tab", { name: "Members" }).click();
	await expect(page.getByText("Jon Keller")).toBeVisible();
	await captureScreen(page, "team-members");

	await getButton(page, "Remove Jon Keller").click();
	await captureScreen(page, "team-remove-member");

	await getButton(page, "Cancel").click();
	await getButton(page, "Leave").click();
	await captureScreen(page, "team-leave");

	await getButton(page, "Leave team").click();
	await getButton(page, /^Friday lunch/).click();
	await expect(page.getByText("No runs yet")).toBeVisible();
	await members[0].api.delete(`/teams/${otherTeam.id}/members/${owner.id}`);
	await expect(page.getByText("You're no longer in")).toBeVisible();
	await page.getByText("You left Design team").waitFor({ state: "hidden" });
	await captureScreen(page, "team-removed");
});

test("a team whose only member has past runs", async ({ api, openApp }) => {
	const owner = await createCustomer(api);
	const colleague = await createCustomer(api);
	const team = await createTeam(owner, [colleague]);
	await completeRun(owner, team, await createRestaurant(api), colleague);
	await owner.api.delete(`/teams/${team.id}/members/${colleague.id}`);
	const page = await openApp(owner, { path: `/teams/${team.id}` });
	await page.getByText("Your run ·").scrollIntoViewIfNeeded();
	await captureScreen(page, "team-single-member");
});

test("teams, failed, loading and offline", async ({ api, openApp }) => {
	const member = await createCustomer(api);
	await createTeam(await signUp(api, { displayName: "Maya Okafor" }), [member], {
		name: "Customer operations, fourth floor east",
	});
	const page = await openApp(member, { pushPermission: "undetermined" });
	const restoreRoute = await failRoute(page, "GET /teams");
	await page.getByLabel("Teams").click();
	await expect(getButton(page, "Try again")).toBeVisible();
	await captureScreen(page, "teams-failed");

	await restoreRoute();
	await getButton(page, "Try again").click();
	const releaseRoute = await holdRoute(page, "GET /teams/{id}");
	await getButton(page, /^Customer operations/).click();
	await captureScreen(page, "team-loading");

	releaseRoute();
	await page.reload();
	await expect(page.getByText("Never miss a run")).toBeVisible();
	await captureScreen(page, "team-no-runs");

	await getButton(page, "Back").click();
	await page.getByLabel("Teams").click();
	await expect(page.getByText("Your teams")).toBeVisible();
	await enableAirplaneMode(page);
	await captureScreen(page, "teams-offline");
});

test("start run", async ({ api, openApp }) => {
	const { address, lat, lng } = SAMPLE_ADDRESS;
	const runner = await createCustomer(api, { place: { address, lat, lng } });
	const page = await openApp(runner, { path: "/start-run" });
	await getButton(page, "Start run").click();
	await captureScreen(page, "start-run-invalid");

	await createTeam(runner, [await signUp(api)]);
	await getButton(page, /^Choose a place/).click();
	await expect(getButton(page, /^Kumo Noodle Bar/)).toBeVisible();
	await captureScreen(page, "restaurant-picker");

	await getButton(page, /^Kumo Noodle Bar/).click();
	await page.getByRole("radio", { name: "Design team" }).click();
	await page.getByLabel("Drop-off note").fill("4th floor kitchen");
	await captureScreen(page, "start-run");

	await failRoute(page, "POST /runs", {
		status: 409,
		code: "cutoff_too_late",
		details: { maxCutoffMinutes: 12 },
	});
	await getButton(page, "Start run").click();
	await expect(getButton(page, "Use 10 min")).toBeVisible();
	await captureScreen(page, "start-run-too-late");
});
