import { upsertById } from "../../src/utils/upsertById";

test("upsertById replaces the item with the same id at its index", () => {
	const items = upsertById([{ id: 1 }, { id: 2 }], { id: 1, name: "Gyoza" });

	expect(items).toEqual([{ id: 1, name: "Gyoza" }, { id: 2 }]);
});

test("upsertById appends an item with a new id", () => {
	expect(upsertById([{ id: 1 }], { id: 2 })).toEqual([{ id: 1 }, { id: 2 }]);
});
