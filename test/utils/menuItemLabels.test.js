import { isInTimeWindow, listMenuItemBadges } from "../../src/utils/menuItemLabels";
import { buildMenuItem } from "../factories/menus";

const MORNING_WINDOW = { start: "07:00", end: "11:00" };
const OVERNIGHT_WINDOW = { start: "21:00", end: "03:00" };

test.each([
	[null, "12:00", true],
	[MORNING_WINDOW, "06:59", false],
	[MORNING_WINDOW, "11:00", true],
	[MORNING_WINDOW, "11:01", false],
	[OVERNIGHT_WINDOW, "00:30", true],
	[OVERNIGHT_WINDOW, "12:00", false],
])("isInTimeWindow of %j at %s is %j", (timeWindow, timeOfDay, expected) => {
	expect(isInTimeWindow(timeWindow, timeOfDay)).toBe(expected);
});

test.each([
	[true, "Until 11\u00A0am"],
	[false, "7\u00A0am – 11\u00A0am only"],
])("listMenuItemBadges with isServedNow=%j labels the time window %j", (isServedNow, label) => {
	const menuItem = buildMenuItem({ timeWindow: MORNING_WINDOW });

	expect(listMenuItemBadges(menuItem, isServedNow)).toEqual([{ label }]);
});

test("listMenuItemBadges skips an unknown dietary tag", () => {
	const menuItem = buildMenuItem({ dietaryTags: ["kosher", "vegan"] });

	expect(listMenuItemBadges(menuItem, true)).toMatchObject([{ label: "Vegan" }]);
});

test.each([
	[null, "Sold out"],
	["2027-01-10T08:00:00Z", "Sold out today"],
])(
	"listMenuItemBadges labels an unavailable item with soldOutUntil=%j as %j",
	(soldOutUntil, label) => {
		const menuItem = buildMenuItem({ available: false, soldOutUntil });

		expect(listMenuItemBadges(menuItem, true)).toEqual([{ label }]);
	},
);
