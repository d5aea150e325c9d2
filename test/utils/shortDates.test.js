import { formatLastDate, formatShortDate } from "../../src/utils/shortDates";

const TODAY = "2027-01-08";

test.each([
	["2027-01-30", "Jan\u00A030"],
	["2028-01-09", "Jan\u00A09,\u00A02028"],
])("formatShortDate formats %s with no-break spaces as %s", (date, expected) => {
	expect(formatShortDate(date, TODAY)).toBe(expected);
});

test("formatLastDate formats today as midnight", () => {
	expect(formatLastDate(TODAY, TODAY)).toBe("midnight");
});
