import { createList } from "../responses";

export const createState = () => ({ popularItemIds: [] });

export const routes = {
	"GET /restaurants/{restaurant_id}/popular-items": ({ state }) =>
		createList(state.popularItemIds.map((menuItemId) => ({ menuItemId }))),
};
