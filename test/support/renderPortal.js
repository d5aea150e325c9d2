import { act, screen } from "@testing-library/react-native";

import { buildAdminState, buildCompany } from "../factories/companies";
import { renderApp } from "./renderApp";

/**
 * Opens CompanyPortal as an admin of `company`, and resolves once its tabs are shown.
 * `publishCompanyEvent()` sends the company's live event.
 */
export async function renderPortal({ company = buildCompany(), tab, state } = {}) {
	const app = await renderApp({
		state: { ...buildAdminState(company), ...state },
		route: { name: "CompanyPortal", params: { tab } },
	});
	await screen.findByRole("tab", { name: "Spend" });

	function publishCompanyEvent() {
		return act(async () => app.api.events.publish({ type: "company", id: company.id }));
	}

	return { ...app, publishCompanyEvent };
}
