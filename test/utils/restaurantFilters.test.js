import { getEmptyResultMessage } from "../../src/utils/restaurantFilters";

test.each([
	[{ q: "pierogi" }, "work", "Nothing within 3 km of work serves “pierogi”."],
	[{ q: "pho", openNow: true }, "home", "Nothing within 3 km of home serves “pho” right now."],
	[{ cuisine: "sushi" }, "current", "Nothing under Sushi within 3 km of you."],
	[
		{ favoritesOnly: true, openNow: true },
		"work",
		"None of your favourites is open within 3 km of work.",
	],
])("getEmptyResultMessage describes %j near %s", (filters, kind, expected) => {
	expect(getEmptyResultMessage({ radius: 3000, ...filters }, { kind })).toBe(expected);
});
