export const TEAM_ROUTES = [
	{
		name: "Team",
		linking: "teams/:teamId",
		getComponent: () => require("../../components/screens/TeamScreen").default,
	},
	{
		name: "JoinTeam",
		linking: "join/:inviteCode?",
		getComponent: () => require("../../components/screens/JoinTeamScreen").default,
	},
	{
		name: "StartRun",
		linking: "start-run",
		getComponent: () => require("../../components/screens/StartRunScreen").default,
	},
];
