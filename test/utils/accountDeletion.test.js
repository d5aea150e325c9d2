import { listDeletionStages, listDeletionWarnings } from "../../src/utils/accountDeletion";
import { buildAccount } from "../factories/account";
import { buildOrder } from "../factories/orders";

test.each([
	["staff", /only owner, it will be taken off Swingby/],
	["admin", /only admin, it will be suspended/],
])("listDeletionWarnings warns the role %s about its business", (role, expected) => {
	expect(listDeletionWarnings(buildAccount({ role }), [])).toEqual([
		expect.stringMatching(expected),
	]);
});

test("listDeletionWarnings is empty for a customer whose order is only placed", () => {
	expect(listDeletionWarnings(buildAccount(), [buildOrder({ state: "placed" })])).toEqual([]);
});

test("listDeletionStages mentions no credit without a company", () => {
	const consequences = listDeletionStages(buildAccount()).flatMap((stage) => stage.consequences);

	expect(consequences.join(" ")).not.toContain("credit");
});
