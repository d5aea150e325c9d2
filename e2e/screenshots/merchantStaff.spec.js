import { createCustomer } from "../setup/accounts";
import { createRestaurant } from "../setup/restaurants";
import { addStaffMember, inviteStaffMember } from "../setup/staff";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";

test("a restaurant's staff", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	const page = await openApp(merchant.owner, { path: "/merchant/staff" });
	await expect(page.getByText("Just you so far")).toBeVisible();
	await captureScreen(page, "staff-empty");

	await addStaffMember(merchant, { displayName: "Aiko Tan" });
	await addStaffMember(merchant, { displayName: "Maximiliano Fernández de la Cruz" });
	await inviteStaffMember(merchant, "hana@example.com", { isOwner: true });
	await expect(page.getByText("hana@example.com")).toBeVisible();
	await captureScreen(page, "staff");

	await page.getByRole("button", { name: "Remove Aiko Tan" }).click();
	await captureScreen(page, "staff-remove");

	await page.getByRole("button", { name: "Cancel" }).click();
	await page.getByText("hana@example.com").click();
	await captureScreen(page, "staff-invitation-actions");

	await getButton(page, "Close").click();
	await page.getByRole("button", { name: "Invite someone" }).click();
	await captureScreen(page, "staff-invite");

	await page.getByLabel("Their e-mail").fill(merchant.owner.email);
	await page.getByRole("button", { name: "Send invitation" }).click();
	await expect(page.getByText("already on your staff")).toBeVisible();
	await captureScreen(page, "staff-invite-refused");
});

test("the staff screen for a member who is not an owner", async ({ api, openApp }) => {
	const member = await addStaffMember(await createRestaurant(api));
	const page = await openApp(member, { path: "/merchant/staff" });
	await expect(page.getByText("Only owners can see this")).toBeVisible();
	await captureScreen(page, "staff-owners-only");
});

test("a restaurant's invitation on Home", async ({ api, openApp }) => {
	const invitee = await createCustomer(api);
	await inviteStaffMember(await createRestaurant(api), invitee.email);
	const page = await openApp(invitee);
	await expect(page.getByText("You're invited as staff")).toBeVisible();
	await captureScreen(page, "home-staff-invitation");
});
