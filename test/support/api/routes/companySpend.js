import { buildSpendReport } from "../../../factories/companySpend";

export function createState() {
	return {
		spendReport: buildSpendReport(),
		spendCsv: "\uFEFFPerson,Amount\r\nRosa Marín,42.50\r\n",
	};
}

export const routes = {
	"GET /companies/{company_id}/spend": ({ state }) => state.spendReport,
	"GET /companies/{company_id}/spend.csv": ({ state }) => state.spendCsv,
};
