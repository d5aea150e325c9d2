import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../../../src/constants/errorMessages";
import { buildAccount } from "../../../factories/account";
import { buildRestaurant } from "../../../factories/restaurants";
import { buildStaffInvitation, buildStaffMember } from "../../../factories/staff";
import { findButton } from "../../../support/findButton";
import { renderApp } from "../../../support/renderApp";
import { createStaffApi } from "../../../support/renderQueue";

const INVITE_ROUTE = "POST /merchant/restaurants/{restaurant_id}/staff";

function renderStaff(state) {
	return renderApp({ api: createStaffApi(state), route: { name: "MerchantStaff" } });
}

async function enterEmail(user, email) {
	await user.press(await findButton("Invite someone"));
	await user.paste(await screen.findByLabelText("Their e-mail"), email);
}

test("inviting an owner lists the invitation with that role", async () => {
	const { user } = await renderStaff();
	await enterEmail(user, " leo@example.com ");
	await user.press(screen.getByRole("radio", { name: /^Owner/ }));

	await user.press(await findButton("Send invitation"));

	expect(await screen.findByText(/^Owner · Sent/)).toBeOnTheScreen();
});

test("a refused invitation shows the cause and keeps the address", async () => {
	const { api, user } = await renderStaff();
	api.failRoute(INVITE_ROUTE, { status: 409, code: "already_staff" });
	await enterEmail(user, "aiko@example.com");

	await user.press(await findButton("Send invitation"));

	expect(await screen.findByText(ERROR_MESSAGES.already_staff)).toBeOnTheScreen();
	expect(screen.getByLabelText("Their e-mail")).toHaveDisplayValue("aiko@example.com");
});

test("Send again keeps the invitation's role", async () => {
	const { api, user } = await renderStaff({
		staffInvitations: [buildStaffInvitation({ isOwner: true })],
	});
	await user.press(await findButton(/leo@example.com/));

	await user.press(await findButton("Send again"));

	await screen.findByText("Invitation sent again");
	expect(api.getRequests(INVITE_ROUTE)[0].body).toEqual({
		email: "leo@example.com",
		isOwner: true,
	});
});

test("a confirmed withdrawal deletes the invitation", async () => {
	const { api, user } = await renderStaff({ staffInvitations: [buildStaffInvitation()] });
	await user.press(await findButton(/leo@example.com/));
	await user.press(await findButton("Withdraw invitation"));

	await user.press(await findButton("Withdraw"));

	await screen.findByText("Invitation withdrawn");
	expect(api.state.staffInvitations).toEqual([]);
});

test("a confirmed removal takes the member off the list", async () => {
	const { user } = await renderStaff({ staffMembers: [buildStaffMember()] });
	await user.press(await findButton("Remove Aiko Tan"));

	await user.press(await findButton("Remove"));

	await screen.findByText("Aiko Tan was removed");
	expect(screen.queryByText("Aiko Tan")).not.toBeOnTheScreen();
});

test("members are grouped by role", async () => {
	const owner = buildStaffMember({ displayName: "Kenji Mori", isOwner: true });

	await renderStaff({ staffMembers: [buildStaffMember(), owner] });

	expect(await screen.findByLabelText("Owners")).toHaveTextContent(/^KMKenji Mori/);
	expect(screen.getByLabelText("Staff")).toHaveTextContent(/^ATAiko Tan/);
});

test("the user's own row has no Remove button", async () => {
	const account = buildAccount({ role: "staff" });

	await renderStaff({ account, staffMembers: [buildStaffMember({ userId: account.id })] });

	await screen.findByText("You");
	expect(screen.queryByRole("button", { name: /^Remove/ })).not.toBeOnTheScreen();
});

test("a member who is not an owner is refused the screen", async () => {
	await renderStaff({ merchantRestaurants: [buildRestaurant({ isOwner: false })] });

	expect(await screen.findByText("Only owners can see this")).toBeOnTheScreen();
});
