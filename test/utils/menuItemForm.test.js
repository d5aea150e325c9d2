import {
	buildItemFormValues,
	buildItemRequest,
	clampSelectionRule,
	listGroupTemplates,
} from "../../src/utils/menuItemForm";
import { buildMenuItem, buildModifierGroup } from "../factories/menus";

test("buildItemRequest keeps option ids and omits stock", () => {
	const group = buildModifierGroup();

	const request = buildItemRequest(
		buildItemFormValues(buildMenuItem({ modifierGroups: [group] })),
		[],
	);

	expect(request).not.toHaveProperty("available");
	expect(request.modifierGroups[0].options).toEqual([
		{ id: group.options[0].id, name: "Regular", priceCents: 0 },
		{ id: group.options[1].id, name: "Large", priceCents: 300 },
	]);
});

test.each([
	[" sides ", "Sides"],
	["Drinks ", "Drinks"],
])("buildItemRequest sends the category %j as %j", (category, expected) => {
	expect(buildItemRequest(buildItemFormValues({ category }), ["Sides"]).category).toBe(expected);
});

test.each([null, { start: "21:00", end: "03:00" }])(
	"buildItemRequest keeps the time window %j",
	(timeWindow) => {
		expect(buildItemRequest(buildItemFormValues({ timeWindow }), []).timeWindow).toEqual(
			timeWindow,
		);
	},
);

test.each([
	[
		{ required: true, min: 0, max: 2 },
		{ min: 1, max: 2 },
	],
	[
		{ required: true, min: 3, max: 4 },
		{ min: 2, max: 2 },
	],
	[
		{ required: false, min: 0, max: 1 },
		{ min: 0, max: 1 },
	],
])("clampSelectionRule of %j with two options is %j", (rule, expected) => {
	expect(clampSelectionRule(rule, 2)).toMatchObject(expected);
});

test("listGroupTemplates lists equal groups once, without option ids", () => {
	const menuItems = ["Miso", "Shoyu"].map((name) =>
		buildMenuItem({ name, modifierGroups: [buildModifierGroup()] }),
	);

	expect(listGroupTemplates(menuItems)).toMatchObject([
		{ itemNames: ["Miso", "Shoyu"], group: { options: [{ optionId: null }, { optionId: null }] } },
	]);
});
