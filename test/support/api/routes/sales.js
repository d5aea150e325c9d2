import { buildSalesReport } from "../../../factories/sales";

export function createState() {
	return { salesReport: buildSalesReport(), salesCsv: "\uFEFFDate,Orders\r\n2027-01-04,4\r\n" };
}

export const routes = {
	"GET /merchant/restaurants/{restaurant_id}/sales": ({ state }) => state.salesReport,
	"GET /merchant/restaurants/{restaurant_id}/sales.csv": ({ state }) => state.salesCsv,
};
