import {
	formatSelectionRule,
	getSelectionHint,
	isSoldOut,
	toggleOption,
} from "../../src/utils/modifiers";
import { buildMenuItem, buildModifierGroup, buildModifierOption } from "../factories/menus";

function buildGroup(bounds) {
	const options = ["a", "b", "c", "d"].map((id) => buildModifierOption({ id }));
	return buildModifierGroup({ name: "Sides", options, ...bounds });
}

test.each([
	[{ required: true, min: 1, max: 1 }, "choose 1"],
	[{ required: true, min: 1, max: 3 }, "choose 1 to 3"],
	[{ required: false, min: 0, max: 2 }, "up to 2"],
	[{ required: false, min: 2, max: 3 }, "choose 2 to 3, or none"],
])("formatSelectionRule describes %j as %j", (bounds, expected) => {
	expect(formatSelectionRule(bounds)).toBe(expected);
});

test.each([
	[true, [], "Sides: choose 2 to continue"],
	[true, ["a", "b"], null],
	[true, ["a", "deleted"], "Sides: choose 1 more to continue"],
	[true, ["a", "b", "c", "d"], "Sides: choose no more than 3"],
	[false, [], null],
	[false, ["a"], "Sides: choose 1 more to continue"],
])(
	"getSelectionHint for 2 to 3 options, required=%j and %j is %j",
	(required, optionIds, expected) => {
		expect(getSelectionHint([buildGroup({ required, min: 2, max: 3 })], optionIds)).toBe(expected);
	},
);

test.each([
	["replaces a single choice", { max: 1 }, "b", ["other", "b"]],
	["keeps a required single choice", { max: 1 }, "a", ["other", "a"]],
	["clears an optional single choice", { max: 1, required: false }, "a", ["other"]],
	["adds to a multiple choice", { max: 2 }, "b", ["other", "a", "b"]],
	["removes from a multiple choice", { max: 2 }, "a", ["other"]],
])("toggleOption %s", (_, bounds, optionId, expected) => {
	expect(toggleOption(buildGroup(bounds), ["other", "a"], optionId)).toEqual(expected);
});

test.each([true, false])(
	"isSoldOut equals required=%j if a group has no available option",
	(required) => {
		const group = buildModifierGroup({
			required,
			options: [buildModifierOption({ available: false })],
		});

		expect(isSoldOut(buildMenuItem({ modifierGroups: [group] }))).toBe(required);
	},
);
