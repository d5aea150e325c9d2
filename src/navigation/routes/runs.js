export const RUN_ROUTES = [
	{
		name: "RunDetail",
		linking: "runs/:runId",
		getComponent: () => require("../../components/screens/RunDetailScreen").default,
	},
];
