import { describeSoldOutStock } from "../../src/utils/menuStock";
import { buildMenuItem, buildModifierGroup, buildModifierOption } from "../factories/menus";

test.each([
	[[true, true], null],
	[[true, false], "1 option out"],
	[[false, false], "Can't be ordered: required options are out"],
])(
	"describeSoldOutStock for a required group with availability %j returns %j",
	(flags, expected) => {
		const options = flags.map((available) => buildModifierOption({ available }));
		const menuItem = buildMenuItem({ modifierGroups: [buildModifierGroup({ options })] });

		expect(describeSoldOutStock(menuItem)).toBe(expected);
	},
);
