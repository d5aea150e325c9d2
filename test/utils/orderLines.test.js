import { formatItemCount } from "../../src/utils/orderLines";

test.each([
	[[1], "1 item"],
	[[3, 1], "4 items"],
])("formatItemCount formats the quantities %j as %s", (quantities, expected) => {
	expect(formatItemCount(quantities.map((quantity) => ({ quantity })))).toBe(expected);
});
