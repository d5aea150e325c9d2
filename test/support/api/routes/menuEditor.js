import { buildPhoto } from "../../../factories/files";
import { buildMenuItem, buildModifierOption } from "../../../factories/menus";
import { buildTimestamp } from "../../../factories/time";
import { getRecordById } from "../responses";

const RESTAURANT_PATH = "/merchant/restaurants/{restaurant_id}";
const ITEM_PATH = `${RESTAURANT_PATH}/menu-items/{menu_item_id}`;

export const routes = {
	[`POST ${RESTAURANT_PATH}/menu-items`]: ({ state, params, body }) => {
		const menuItem = buildMenuItem({
			...buildItemFields(body),
			restaurantId: params.restaurant_id,
		});
		state.menuItems.push(menuItem);
		return menuItem;
	},
	[`PATCH ${ITEM_PATH}`]: (request) =>
		Object.assign(getItem(request), buildItemFields(request.body)),
	[`DELETE ${ITEM_PATH}`]: ({ state, params }) => {
		state.menuItems = state.menuItems.filter(({ id }) => id !== params.menu_item_id);
	},
	[`PUT ${ITEM_PATH}/photo`]: (request) => Object.assign(getItem(request), { photo: buildPhoto() }),
	[`DELETE ${ITEM_PATH}/photo`]: (request) => {
		getItem(request).photo = null;
	},
	[`PUT ${ITEM_PATH}/stock`]: (request) => {
		const { status, optionId } = request.body;
		const menuItem = getItem(request);
		const options = menuItem.modifierGroups.flatMap((group) => group.options);
		Object.assign(optionId ? getRecordById(options, optionId) : menuItem, {
			available: status === "available",
			soldOutUntil: status === "sold_out_today" ? buildTimestamp(600) : null,
		});
		return menuItem;
	},
	[`PUT ${RESTAURANT_PATH}/menu/order`]: ({ state, body }) => {
		state.menuItems = body.menuItemIds.map((id) => getRecordById(state.menuItems, id));
	},
	[`POST ${RESTAURANT_PATH}/menu/category-deletions`]: ({ state, body }) => {
		state.menuItems = state.menuItems.filter(({ category }) => category !== body.name);
	},
	[`POST ${RESTAURANT_PATH}/menu/category-renames`]: ({ state, body }) => {
		for (const menuItem of state.menuItems.filter(({ category }) => category === body.name)) {
			menuItem.category = body.newName;
		}
	},
};

function getItem({ state, params }) {
	return getRecordById(state.menuItems, params.menu_item_id);
}

function buildItemFields(body) {
	const buildOption = ({ id, ...option }) => buildModifierOption(id ? { ...option, id } : option);
	return {
		...body,
		modifierGroups: body.modifierGroups.map((group) => ({
			...group,
			options: group.options.map(buildOption),
		})),
	};
}
