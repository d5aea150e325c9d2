import { screen } from "@testing-library/react-native";

import { getDeviceTimeZone } from "../../../../src/utils/timeZones";
import { findButton } from "../../../support/findButton";
import { expectRoute, renderApp } from "../../../support/renderApp";

const CREATE_ROUTE = "POST /companies";

function renderCreateCompany() {
	return renderApp({ route: { name: "CreateCompany" } });
}

async function submitName(user, name) {
	await user.paste(await screen.findByLabelText("Company name"), name);
	await user.press(await findButton("Create company"));
}

test("Create company sends the name and the phone's zone, and opens the portal", async () => {
	const { api, user } = await renderCreateCompany();

	await submitName(user, " Fernhill ");

	await expectRoute("CompanyPortal");
	expect(api.getRequests(CREATE_ROUTE)[0].body).toEqual({
		name: "Fernhill",
		timeZone: getDeviceTimeZone(),
	});
});

test("Create company rejects a blank name without a request", async () => {
	const { api, user } = await renderCreateCompany();

	await submitName(user, "  ");

	expect(await screen.findByText("Enter your company's name")).toBeOnTheScreen();
	expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test("Create company explains a refusal and keeps the name", async () => {
	const { api, user } = await renderCreateCompany();
	api.failRoute(CREATE_ROUTE, { status: 409, code: "already_in_company" });

	await submitName(user, "Fernhill");

	expect(await screen.findByText(/already belong to a company/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Company name")).toHaveDisplayValue("Fernhill");
});
