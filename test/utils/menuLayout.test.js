import { DARK_THEME } from "../../src/constants/theme";
import { calculateMenuLayout, findSectionIndex, groupByCategory } from "../../src/utils/menuLayout";
import { buildMenuItem } from "../factories/menus";

const menuItems = ["Ramen", "Sides", "Ramen"].map((category) => buildMenuItem({ category }));

test("groupByCategory merges a category's items in order of first appearance", () => {
	expect(groupByCategory(menuItems)).toMatchObject([
		{ title: "Ramen", menuItems: [menuItems[0], menuItems[2]] },
		{ title: "Sides", menuItems: [menuItems[1]] },
	]);
});

test.each([
	[1, [45, 111, 46]],
	[1.3, [52, 136, 54]],
])(
	"calculateMenuLayout at font scale %d sizes tabs, item and heading as %j",
	(fontScale, expected) => {
		const sections = groupByCategory(menuItems.slice(0, 2));

		const { rows } = calculateMenuLayout(sections, DARK_THEME, fontScale);

		expect(rows.slice(0, 3).map((row) => row.height)).toEqual(expected);
	},
);

test("calculateMenuLayout gives a heading to each section but the first", () => {
	const { rows } = calculateMenuLayout(groupByCategory(menuItems), DARK_THEME, 1);

	expect(rows.filter(({ type }) => type === "heading")).toMatchObject([{ title: "Sides" }]);
});

test("calculateMenuLayout gives unique keys to an item that is in two sections", () => {
	const sections = ["first", "second"].map((key) => ({ key, title: key, menuItems }));

	const { rows } = calculateMenuLayout(sections, DARK_THEME, 1);

	expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
});

test.each([
	[-200, 0],
	[298, 0],
	[299.6, 1],
	[5000, 2],
])("findSectionIndex at offset %d is %d", (scrollOffset, expected) => {
	expect(findSectionIndex([0, 300, 700], scrollOffset)).toBe(expected);
});
