import { createPage } from "../responses";

export const createState = () => ({ stampCards: [], pointsBalance: 0, pointsEntries: [] });

export const routes = {
	"GET /rewards": ({ state }) => ({
		stampCards: state.stampCards,
		pointsBalance: state.pointsBalance,
		pointsPerReward: 100,
	}),
	"GET /rewards/points": ({ state, query }) => createPage(state.pointsEntries, query),
	"POST /rewards/redemptions": () => undefined,
};
