import { buildIncentive } from "../../../factories/incentives";
import { createList, getRecordById } from "../responses";

export const createState = () => ({ incentives: [] });

export const routes = {
	"GET /companies/{company_id}/incentives": ({ state }) => createList(state.incentives),
	"POST /companies/{company_id}/incentives": ({ state, body }) => {
		const restaurant = getRecordById(state.restaurants, body.restaurantId);
		const incentive = buildIncentive({ ...body, restaurant });
		state.incentives.push(incentive);
		return incentive;
	},
	"DELETE /companies/{company_id}/incentives/{incentive_id}": ({ state, params }) => {
		state.incentives = state.incentives.filter(({ id }) => id !== params.incentive_id);
	},
};
