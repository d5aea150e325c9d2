export const createState = () => ({ stampCards: [], pointsBalance: 0 });

export const routes = {
	"GET /rewards": ({ state }) => ({
		stampCards: state.stampCards,
		pointsBalance: state.pointsBalance,
		pointsPerReward: 100,
	}),
};
