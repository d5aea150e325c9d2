import { formatTeamSize, getLeaveTeamMessage } from "../../src/utils/teamMessages";

test.each([
	[1, "Just you so far"],
	[4, "4 members"],
])("formatTeamSize formats memberCount=%d as %j", (memberCount, expected) => {
	expect(formatTeamSize({ memberCount })).toBe(expected);
});

test.each([
	[{ memberCount: 1, isOwner: true }, /the team will be deleted\.$/],
	[{ memberCount: 4, isOwner: true }, /becomes its owner\.$/],
	[{ memberCount: 4, isOwner: false }, /to join again\.$/],
])("getLeaveTeamMessage names the consequence for %j", (team, expected) => {
	expect(getLeaveTeamMessage(team)).toMatch(expected);
});
