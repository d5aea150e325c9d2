import { buildInvitation, generateInviteCode, parseInviteCode } from "../../src/utils/inviteCodes";
import { buildTeam } from "../factories/teams";

test.each([
	"DESK24",
	" desk24\n",
	"des k24",
	"DES-K24",
	"des–k24",
	"swingby://join/desk24",
	"Open swingby://join/DESK24.",
])("parseInviteCode finds the code in %j", (text) => {
	expect(parseInviteCode(text)).toBe("DESK24");
});

test.each(["", "DESK2", "DESK245", "DESK2!", "swingby://join/DESK245", "swingby://teams/DESK24"])(
	"parseInviteCode returns null for %j",
	(text) => {
		expect(parseInviteCode(text)).toBeNull();
	},
);

test("parseInviteCode finds the code in a whole invitation", () => {
	expect(parseInviteCode(buildInvitation(buildTeam()).text)).toBe("DESK24");
});

test("generateInviteCode returns 6 characters of the server's alphabet", () => {
	const codes = Array.from({ length: 100 }, generateInviteCode);

	expect(codes.filter((code) => !/^[A-HJKMNP-Z2-9]{6}$/.test(code))).toEqual([]);
});
