import {
	describeExclusions,
	describeRosterRowError,
	getExclusionLabel,
	listDefaultEmails,
} from "../../src/utils/rosters";
import { buildRosterPerson } from "../factories/companyPeople";

const PEOPLE = [
	buildRosterPerson({ email: "new@example.com" }),
	buildRosterPerson({ inactiveStatus: "terminated" }),
	buildRosterPerson({ membership: "member", inactiveStatus: "suspended" }),
	buildRosterPerson({ membership: "invited" }),
];

test("listDefaultEmails omits inactive people, members and invitees", () => {
	expect(listDefaultEmails(PEOPLE)).toEqual(["new@example.com"]);
});

test("getExclusionLabel prefers the membership to the file's status", () => {
	expect(PEOPLE.map(getExclusionLabel)).toEqual([null, "Terminated", "Member", "Invited"]);
});

test("describeExclusions counts each person once", () => {
	expect(describeExclusions(PEOPLE)).toBe(
		"We unticked 1 person no longer active and 2 people already invited or joined. Tick an invited person to change their plan.",
	);
});

test("describeExclusions returns null if nobody is excluded", () => {
	expect(describeExclusions([buildRosterPerson()])).toBeNull();
});

test.each([
	["missing_email", "", "No e-mail address"],
	["invalid_email", "n/a", "“n/a” isn't an e-mail address"],
	["duplicate_email", "kim@example.com", "kim@example.com is already on an earlier row"],
])("describeRosterRowError describes %s", (code, value, expected) => {
	expect(describeRosterRowError({ rowNumber: 2, code, value })).toBe(expected);
});
