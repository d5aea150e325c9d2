import { formatList } from "../../src/utils/formatList";

test.each([
	[["A"], "A"],
	[["A", "B"], "A and B"],
	[["A", "B", "C"], "A, B and C"],
])("formatList formats %p as %p", (texts, expected) => {
	expect(formatList(texts)).toBe(expected);
});
