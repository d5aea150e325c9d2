import { createCustomer } from "./setup/accounts";
import { placeOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { addStaffMember, inviteStaffMember } from "./setup/staff";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/getButton";

test.use({ isSeeded: false });

test("an invited staff member can work the queue but has no Sales tab", async ({
	api,
	openApp,
}) => {
	const merchant = await createRestaurant(api);
	await placeOrder(await createCustomer(api), merchant);
	const invitee = await createCustomer(api);
	await inviteStaffMember(merchant, invitee.email);
	const page = await openApp(invitee);

	await getButton(page, "Accept").click();
	await page.getByTestId("queue-entry").getByRole("button", { name: "Accept" }).click();

	await expect(page.getByRole("tab", { name: "Preparing 1" })).toBeVisible();
	await expect(page.getByRole("tab", { name: "Menu" })).toBeVisible();
	await expect(page.getByRole("tab", { name: "Sales" })).toBeHidden();
});

test("a removed staff member's open app returns to ordering", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const member = await addStaffMember(merchant);
	const page = await openApp(member);
	await expect(page.getByText("No new orders")).toBeVisible();

	await merchant.owner.api.delete(
		`/merchant/restaurants/${merchant.restaurant.id}/staff/${member.id}`,
	);

	await expect(page.getByRole("tab", { name: "Rewards" })).toBeVisible();
});
