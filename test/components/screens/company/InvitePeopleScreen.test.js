import { fireEvent, screen } from "@testing-library/react-native";

import { buildAdminState, buildCompany } from "../../../factories/companies";
import { buildRosterPerson, buildRosterPreview } from "../../../factories/companyPeople";
import { buildMealPlan } from "../../../factories/mealPlans";
import { findButton } from "../../../support/findButton";
import { expectRoute, renderApp } from "../../../support/renderApp";

const INVITE_ROUTE = "POST /companies/{company_id}/invitations";
const PREVIEW_ROUTE = "POST /companies/{company_id}/roster-preview";

function renderInvitePeople({ company, params, ...state } = {}) {
	return renderApp({
		state: { ...buildAdminState(company), ...state },
		route: { name: "InvitePeople", params },
	});
}

async function submitAddresses(user, text) {
	fireEvent.changeText(await screen.findByLabelText("E-mail addresses"), text);
	await user.press(await findButton(/Continue/));
}

async function pickRoster({ services, user }) {
	services.fileService.pickSpreadsheet.mockResolvedValueOnce({
		name: "staff.csv",
		file: new Blob(["Work email"]),
	});
	await user.press(await screen.findByRole("tab", { name: "From a file" }));
	await user.press(await findButton("Choose a file"));
}

test("InvitePeople sends the typed addresses with the route's plan in one request", async () => {
	const mealPlan = buildMealPlan();
	const { api, user } = await renderInvitePeople({
		mealPlans: [buildMealPlan({ name: "Late dinner" }), mealPlan],
		params: { mealPlanId: mealPlan.id },
	});

	await submitAddresses(user, "Kim <kim@example.com>; alex@example.com");
	await user.press(await findButton("Send invitations"));

	await expectRoute("CompanyPortal", { peopleSection: "invitations" });
	expect(api.getRequests(INVITE_ROUTE).map(({ body }) => body)).toEqual([
		{ emails: ["kim@example.com", "alex@example.com"], mealPlanId: mealPlan.id },
	]);
});

test("InvitePeople preselects the company's only plan", async () => {
	const { user } = await renderInvitePeople({ mealPlans: [buildMealPlan()] });

	await submitAddresses(user, "kim@example.com");

	expect(await screen.findByRole("radio", { name: /Weekday lunch/ })).toBeChecked();
});

test("InvitePeople names an invalid address before sending", async () => {
	const { user } = await renderInvitePeople();

	await submitAddresses(user, "kim@example.com, alex@example");

	expect(await screen.findByText("“alex@example” isn't an e-mail address")).toBeOnTheScreen();
});

test("InvitePeople asks before discarding typed addresses", async () => {
	const { user } = await renderInvitePeople();
	fireEvent.changeText(await screen.findByLabelText("E-mail addresses"), "kim@example.com");

	await user.press(await findButton("Back"));

	expect(await screen.findByText("Discard this list?")).toBeOnTheScreen();
});

test("InvitePeople explains the wait while the company is pending", async () => {
	await renderInvitePeople({ company: buildCompany({ status: "pending" }) });

	expect(await screen.findByText("We're still reviewing Northwind")).toBeOnTheScreen();
});

test("InvitePeople sends only the selected people of a roster", async () => {
	const people = [
		buildRosterPerson({ email: "active@example.com" }),
		buildRosterPerson({ email: "deselected@example.com" }),
		buildRosterPerson({ email: "former@example.com", inactiveStatus: "terminated" }),
	];
	const app = await renderInvitePeople({ rosterPreview: buildRosterPreview({ people }) });
	await pickRoster(app);

	await app.user.press(await screen.findByRole("checkbox", { name: /deselected/ }));
	await app.user.press(await findButton(/Continue/));
	await app.user.press(await findButton("Send invitation"));

	await screen.findByText("1 person invited");
	expect(app.api.getRequests(INVITE_ROUTE)[0].body.emails).toEqual(["active@example.com"]);
});

test("the roster preview lists a bad row by its number and cause", async () => {
	const rowErrors = [{ rowNumber: 7, code: "missing_email", value: "" }];
	const app = await renderInvitePeople({ rosterPreview: buildRosterPreview({ rowErrors }) });
	await pickRoster(app);

	await app.user.press(await findButton("See why"));

	expect(screen.getByText("Row 7")).toBeOnTheScreen();
	expect(screen.getByText("No e-mail address")).toBeOnTheScreen();
});

test("the roster preview stays if choosing another file is cancelled", async () => {
	const app = await renderInvitePeople();
	await pickRoster(app);

	await app.user.press(await findButton("Change"));

	await screen.findByRole("button", { name: "Change", busy: false });
	expect(screen.getByRole("checkbox", { name: /Kim Lee/ })).toBeChecked();
});

test("InvitePeople names the cause of an unreadable roster", async () => {
	const app = await renderInvitePeople();
	app.api.failRoute(PREVIEW_ROUTE, {
		status: 422,
		code: "malformed_csv",
		details: { rowNumber: 4 },
	});

	await pickRoster(app);

	expect(await screen.findByText(/Row 4 has a quotation mark/)).toBeOnTheScreen();
});
