import { listMenuFilters } from "../../src/utils/menuEditorRows";
import { buildMenuItem, buildModifierGroup, buildModifierOption } from "../factories/menus";

test("listMenuFilters counts sold-out items and items with a sold-out option", () => {
	const options = [buildModifierOption(), buildModifierOption({ available: false })];
	const menuItems = [
		buildMenuItem({ category: "Ramen", modifierGroups: [buildModifierGroup({ options })] }),
		buildMenuItem({ category: "Ramen" }),
		buildMenuItem({ category: "Sides", available: false }),
	];

	const titles = listMenuFilters(menuItems).map(({ title }) => title);

	expect(titles).toEqual(["All", "Sold out (2)", "Ramen", "Sides"]);
});
