import {
	listSortedItemIds,
	listSortEntries,
	moveEntry,
	sortItemsByIds,
} from "../../src/utils/menuOrder";

const MENU_ITEMS = [
	{ id: "miso", category: "Ramen" },
	{ id: "gyoza", category: "Sides" },
	{ id: "shoyu", category: "Ramen" },
];

test.each([
	[undefined, ["gyoza", "miso", "shoyu"]],
	["Ramen", ["shoyu", "miso", "gyoza"]],
])("listSortedItemIds after a swap with category=%p is %j", (category, expected) => {
	const entries = moveEntry(listSortEntries(MENU_ITEMS, category), 0, 1);

	expect(listSortedItemIds(MENU_ITEMS, category, entries)).toEqual(expected);
});

test("sortItemsByIds puts an unlisted item last", () => {
	expect(sortItemsByIds(MENU_ITEMS, ["shoyu", "gyoza"]).map(({ id }) => id)).toEqual([
		"shoyu",
		"gyoza",
		"miso",
	]);
});
