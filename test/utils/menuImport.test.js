import {
	assignColumn,
	describeEmptyPreview,
	describeMenuRowError,
	describeMergeCounts,
	describeVariations,
} from "../../src/utils/menuImport";
import { buildMenuImportPreview, buildPreviewItem } from "../factories/menuImport";

test("assignColumn takes the column away from the field that had it", () => {
	expect(assignColumn({ name: 0, price: 1, category: 2 }, "price", 2)).toEqual({
		name: 0,
		price: 2,
	});
});

test.each([
	["no price column", { mapping: { name: 0 }, items: [] }, /has the price\./],
	["no known column", { mapping: {}, items: [] }, /has the dish name or the price\./],
	["no rows", { items: [] }, /no dishes in this file/],
	["only invalid rows", { items: [], rowErrors: [{ rowNumber: 2 }] }, /None of the rows/],
])("describeEmptyPreview explains a file with %s", (_, overrides, expected) => {
	expect(describeEmptyPreview(buildMenuImportPreview(overrides))).toMatch(expected);
});

test("describeMenuRowError names the item and the cell", () => {
	expect(describeMenuRowError({ code: "invalid_price", name: "Soup", value: "Ask" })).toBe(
		"Soup: “Ask” isn't a price we can use.",
	);
});

test("describeVariations adds the base price to each option", () => {
	const options = [
		{ name: "Small", priceCents: 0 },
		{ name: "Large", priceCents: 100 },
	];
	const item = buildPreviewItem({ priceCents: 450, modifierGroups: [{ options }] });

	expect(describeVariations(item, String)).toBe("Small 450 · Large 550");
});

test.each([
	[1, 0, "1 dish added"],
	[0, 2, "2 dishes updated"],
	[3, 1, "3 dishes added, 1 dish updated"],
])(
	"describeMergeCounts formats %i created and %i updated",
	(createdCount, updatedCount, expected) => {
		expect(describeMergeCounts({ createdCount, updatedCount })).toBe(expected);
	},
);
