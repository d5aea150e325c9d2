import { buildCompany, buildCompanySummary } from "../../../factories/companies";
import { getRecordById } from "../responses";

export function createState() {
	return { companies: [] };
}

export const routes = {
	"POST /companies": ({ state, body }) => {
		const company = buildCompany({ ...body, status: "pending", memberCount: 1 });
		state.companies.push(company);
		Object.assign(state.account, { role: "admin", company: buildCompanySummary(company) });
		return company;
	},
	"GET /companies/{company_id}": ({ state, params }) =>
		getRecordById(state.companies, params.company_id),
	"PATCH /companies/{company_id}": ({ state, params, body }) =>
		Object.assign(getRecordById(state.companies, params.company_id), body),
};
