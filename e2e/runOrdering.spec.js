import { createCustomer } from "./setup/accounts";
import { getPayButton } from "./setup/checkout";
import { setClock } from "./setup/clock";
import { createRestaurant } from "./setup/restaurants";
import { acceptRun } from "./setup/runs";
import { createTeam } from "./setup/teams";
import { addCard, listPayments } from "./setup/wallet";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/getButton";

// Each amount is the menu price plus 10% tax.
const RAMEN_PAYMENT = { providerRef: "fake_4242_priya", amountCents: 1925 };
const GYOZA_PAYMENT = { providerRef: "fake_4242_tom", amountCents: 715 };

test.use({ isSeeded: false });

async function createMember(api, displayName, { providerRef }) {
	const member = await createCustomer(api, { displayName, hasCard: false });
	await addCard(member, { providerRef });
	return member;
}

async function startRunFromRestaurant(page) {
	await page.getByRole("button", { name: "Start run" }).click();
	await page.getByRole("radio", { name: "5 min", exact: true }).click();
	await page.getByRole("button", { name: "Increase cutoff" }).click();
	await page.getByRole("button", { name: "Start run" }).click();
	await expect(page).toHaveURL(/\/runs\//);
}

async function orderFromHome(page, { itemName, optionName }) {
	await getButton(page, "Join").click();
	await page.getByRole("button", { name: itemName }).click();
	if (optionName) {
		await page.getByRole("radio", { name: optionName }).click();
	}
	await page.getByRole("button", { name: "Add to cart" }).click();
	await page.getByRole("button", { name: "View cart" }).click();
	await getPayButton(page).click();
	await expect(page).toHaveURL(/\/runs\//);
}

function buildExpectedPayments(state) {
	return [RAMEN_PAYMENT, GYOZA_PAYMENT].map((payment) => ({ ...payment, state }));
}

test("acceptance check 6: at the cutoff the run is sent, and each member pays only their own total", async ({
	api,
	openApp,
}) => {
	test.slow(true, "Loads the app in three browser contexts");
	const { restaurant, owner } = await createRestaurant(api);
	const runner = await createCustomer(api, { displayName: "Maya Okafor" });
	const members = [
		await createMember(api, "Priya Nair", RAMEN_PAYMENT),
		await createMember(api, "Tom Berg", GYOZA_PAYMENT),
	];
	await createTeam(runner, members);
	const earlierPaymentCount = (await listPayments(api)).length;
	const listNewPayments = async () => (await listPayments(api)).slice(earlierPaymentCount);
	const runnerPage = await openApp(runner, { path: `/restaurants/${restaurant.id}` });
	const memberPages = [await openApp(members[0]), await openApp(members[1])];
	await startRunFromRestaurant(runnerPage);
	await orderFromHome(memberPages[0], { itemName: "Tonkotsu ramen", optionName: "Large" });
	await orderFromHome(memberPages[1], { itemName: "Gyoza" });
	const [run] = (await runner.api.get("/runs")).items;
	expect(Date.parse(run.cutoffAt) - Date.parse(run.createdAt)).toBe(10 * 60_000);

	await setClock(api, run.cutoffAt);

	for (const page of [runnerPage, ...memberPages]) {
		await expect(page.getByRole("heading", { name: "Order sent" })).toBeVisible();
	}
	expect(await listNewPayments()).toMatchObject(buildExpectedPayments("authorized"));
	await acceptRun(owner, run);
	expect(await listNewPayments()).toMatchObject(buildExpectedPayments("captured"));
});
