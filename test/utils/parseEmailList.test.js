import { parseEmailList } from "../../src/utils/parseEmailList";

test.each([
	["commas", "kim@example.com, alex@example.com,"],
	["semicolons", "kim@example.com;alex@example.com"],
	["spaces", " kim@example.com  alex@example.com."],
	["lines, with a blank one", "kim@example.com\r\n\r\nalex@example.com\n"],
	["names", "Kim Lee <kim@example.com>, Alex Chen (alex@example.com)"],
	["quoted names", '"Lee, Kim" <kim@example.com>, "Chen; Alex" <alex@example.com>'],
	["unquoted surnames first", "Lee, Kim <kim@example.com>; Chen, Alex <alex@example.com>"],
	["spreadsheet cells", "Kim Lee\tkim@example.com\tSales\nAlex Chen\talex@example.com"],
	["mailto links and quotes", "mailto:kim@example.com, 'alex@example.com'"],
	["a duplicate in another case", "Kim@Example.com, alex@example.com, kim@example.com"],
])("parseEmailList reads both addresses from text with %s", (_, text) => {
	expect(parseEmailList(text)).toEqual({
		emails: ["kim@example.com", "alex@example.com"],
		invalidEntries: [],
	});
});

test("parseEmailList keeps an apostrophe inside an address", () => {
	expect(parseEmailList("pat.o'neil@example.com").emails).toEqual(["pat.o'neil@example.com"]);
});

test.each([
	["kim@example", "kim@example"],
	["kim@@example.com", "kim@@example.com"],
	["kim lee@example.com", "kim"],
	["Kim Lee\nalex@example.com", "Kim Lee"],
	["Kim Lee <kim.example.com>", "Kim Lee <kim.example.com>"],
	["kim.example.com, Alex <alex@example.com>", "kim.example.com"],
])("parseEmailList reports the invalid entry of %j", (text, expectedEntry) => {
	expect(parseEmailList(text).invalidEntries).toEqual([expectedEntry]);
});
