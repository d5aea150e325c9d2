import { fireEvent, screen } from "@testing-library/react-native";

import { buildAdminState, buildCompany } from "../../../factories/companies";
import { buildCompanyMember } from "../../../factories/companyPeople";
import { pickDate } from "../../../support/datePicker";
import { findButton } from "../../../support/findButton";
import { expectRoute, renderApp } from "../../../support/renderApp";

const GRANT_ROUTE = "POST /companies/{company_id}/credits";
const MEMBER = buildCompanyMember();

async function renderGiveCredit({ members = [MEMBER], amountText = "12.50" } = {}) {
	const app = await renderApp({
		state: buildAdminState(buildCompany({ memberCount: 400 })),
		route: { name: "GiveCredit", params: { members } },
	});
	fireEvent.changeText(await screen.findByLabelText("Amount per person"), amountText);
	return app;
}

test("GiveCredit shows the total for everyone", async () => {
	await renderGiveCredit({ members: null });

	expect(await findButton("Continue, $5,000.00 in all")).toBeOnTheScreen();
});

test("a common amount replaces the typed one", async () => {
	const { user } = await renderGiveCredit();

	await user.press(screen.getByRole("radio", { name: "$25.00" }));

	expect(screen.getByLabelText("Amount per person")).toHaveDisplayValue("25.00");
});

test("GiveCredit requires an amount", async () => {
	const { user } = await renderGiveCredit({ amountText: "" });

	await user.press(await findButton(/^Continue/));

	expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an amount/);
});

test("GiveCredit sends the form's fields after confirmation", async () => {
	const { api, user } = await renderGiveCredit();
	fireEvent.changeText(screen.getByLabelText("Message (optional)"), "Happy\nbirthday ");
	await pickDate("Last day to use it", "2099-03-31");

	await user.press(await findButton(/^Continue/));
	await user.press(await findButton("Give $12.50"));

	await expectRoute("CompanyPortal", { peopleSection: "credits" });
	expect(api.getRequests(GRANT_ROUTE)[0].body).toEqual({
		id: expect.any(String),
		userIds: [MEMBER.userId],
		amountCents: 1250,
		message: "Happy birthday",
		expiresOn: "2099-03-31",
	});
});

test("GiveCredit repeats a failed request with the same id", async () => {
	const { api, user } = await renderGiveCredit();
	const restoreRoute = api.disconnectRoute(GRANT_ROUTE);
	await user.press(await findButton(/^Continue/));
	await user.press(await findButton("Give $12.50"));
	await screen.findByText(/We can't reach Swingby/);
	restoreRoute();

	await user.press(await findButton("Give $12.50"));

	await screen.findByText("$12.50 given to 1 person");
	const [firstRequest, secondRequest] = api.getRequests(GRANT_ROUTE);
	expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test("GiveCredit says that a recipient has left the company", async () => {
	const { api, user } = await renderGiveCredit();
	api.failRoute(GRANT_ROUTE, { status: 404, code: "not_found", details: { resource: "member" } });
	await user.press(await findButton(/^Continue/));

	await user.press(await findButton("Give $12.50"));

	expect(await screen.findByText(/has left the company/)).toBeOnTheScreen();
});
