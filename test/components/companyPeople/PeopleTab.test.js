import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildCompany } from "../../factories/companies";
import {
	buildCompanyMember,
	buildCreditGrant,
	buildSentInvitation,
} from "../../factories/companyPeople";
import { buildMealPlan } from "../../factories/mealPlans";
import { findButton } from "../../support/findButton";
import { expectRoute } from "../../support/renderApp";
import { renderPortal } from "../../support/renderPortal";

const ASSIGN_ROUTE = "POST /companies/{company_id}/meal-plan-assignments";
const UPDATE_ROUTE = "PATCH /companies/{company_id}/members/{user_id}";
const RESEND_ROUTE = "POST /companies/{company_id}/invitations/{invitation_id}/resend";
const MEAL_PLAN = buildMealPlan();
const MAYA = buildCompanyMember();
const JON = buildCompanyMember({ displayName: "Jon Keller", email: "jon@example.com" });
const INVITATION = buildSentInvitation();

function renderPeople(state) {
	return renderPortal({
		company: buildCompany({ memberCount: 2 }),
		tab: "people",
		state: {
			mealPlans: [MEAL_PLAN],
			companyMembers: [JON, MAYA],
			sentInvitations: [INVITATION],
			...state,
		},
	});
}

async function renderMemberActions() {
	const app = await renderPeople();
	await app.user.press(await findButton(/Maya Okafor/));
	return app;
}

async function renderInvitationActions() {
	const app = await renderPeople();
	await app.user.press(screen.getByRole("tab", { name: /Invited/ }));
	await app.user.press(await findButton(/kim@example.com/));
	return app;
}

test("People shows only the members that the server's search returns", async () => {
	await renderPeople();
	await screen.findByText("Jon Keller");

	fireEvent.changeText(screen.getByLabelText("Search by name or e-mail"), "maya");

	await waitFor(() => expect(screen.queryByText("Jon Keller")).not.toBeOnTheScreen());
	expect(screen.getByText("Maya Okafor")).toBeOnTheScreen();
});

test("People shows a new member after a company event", async () => {
	const { api, publishCompanyEvent } = await renderPeople({ companyMembers: [JON] });
	await screen.findByText("Jon Keller");
	api.state.companyMembers.push(MAYA);

	await publishCompanyEvent();

	expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen();
});

test("People has no search field while the admin is the only member", async () => {
	await renderPortal({ company: buildCompany({ memberCount: 1 }), tab: "people" });

	await screen.findByText("Just you so far");

	expect(screen.queryByLabelText("Search by name or e-mail")).not.toBeOnTheScreen();
});

test("Set plan opens ChooseMembers", async () => {
	const { user } = await renderPeople();

	await user.press(await findButton("Set plan"));

	await expectRoute("ChooseMembers", { purpose: "mealPlan" });
});

test("Change plan assigns the plan to one member", async () => {
	const { api, user } = await renderMemberActions();

	await user.press(await findButton(/Change plan/));
	await user.press(await screen.findByRole("radio", { name: /Weekday lunch/ }));
	await user.press(await findButton("Save plan"));

	await screen.findByText(/Plan saved/);
	expect(api.getRequests(ASSIGN_ROUTE)[0].body.userIds).toEqual([MAYA.userId]);
});

test("Make an admin updates the member after confirmation", async () => {
	const { api, user } = await renderMemberActions();

	await user.press(await findButton("Make an admin"));
	await user.press(await findButton("Make admin"));

	await screen.findByText("Maya Okafor is now an admin");
	expect(api.state.companyMembers).toEqual([JON, { ...MAYA, isAdmin: true }]);
});

test("Make an admin shows the server's refusal in the dialog", async () => {
	const { api, user } = await renderMemberActions();
	api.failRoute(UPDATE_ROUTE, { status: 409, code: "role_conflict" });

	await user.press(await findButton("Make an admin"));
	await user.press(await findButton("Make admin"));

	expect(await screen.findByText(/both a restaurant and a company/)).toBeOnTheScreen();
});

test("Remove deletes the member after naming the consequence", async () => {
	const { api, user } = await renderMemberActions();

	await user.press(await findButton("Remove from Northwind"));
	await screen.findByText(/unspent credit end straight away/);
	await user.press(await findButton("Remove"));

	await screen.findByText("Maya Okafor was removed");
	expect(api.state.companyMembers).toEqual([JON]);
});

test("Send again resends the invitation", async () => {
	const { api, user } = await renderInvitationActions();

	await user.press(await findButton("Send again"));

	await screen.findByText("Invitation sent again");
	expect(api.getRequests(RESEND_ROUTE)[0].params.invitation_id).toBe(INVITATION.id);
});

test("withdrawing the last invitation shows the empty state", async () => {
	const { user } = await renderInvitationActions();

	await user.press(await findButton("Withdraw invitation"));
	await user.press(await findButton("Withdraw"));

	expect(await screen.findByText("No open invitations")).toBeOnTheScreen();
});

test("Credits marks a grant whose expiry date has passed", async () => {
	const { user } = await renderPeople({
		creditGrants: [buildCreditGrant({ expiresOn: "2020-01-31" })],
	});

	await user.press(screen.getByRole("tab", { name: "Credits" }));

	expect(await screen.findByText("Expired")).toBeOnTheScreen();
});
