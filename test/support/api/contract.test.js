import { buildOrder } from "../../factories/orders";
import { findOperation, validateRequest, validateResponse } from "./contract";

test.each([
	[
		"a missing body field",
		"POST",
		"/auth/verify",
		{ body: { email: "sam@example.com" } },
		/'code'/,
	],
	["a missing query parameter", "GET", "/restaurants", { query: { lat: "37" } }, /parameter lng/],
	["an unknown query parameter", "GET", "/orders", { query: { page: "2" } }, /parameter page/],
	["a malformed path parameter", "GET", "/orders/42", {}, /parameter order_id/],
])("validateRequest throws for %s", (_, method, path, request, expected) => {
	const { operation, params } = findOperation(method, path);

	expect(() => validateRequest(operation, { params, query: {}, ...request })).toThrow(expected);
});

test("validateResponse throws for a record that the server can't return", () => {
	const order = buildOrder({ state: "delivered" });
	const { operation } = findOperation("GET", `/orders/${order.id}`);

	expect(() => validateResponse(operation, order)).toThrow(/state/);
});
