export const createState = () => ({ stampCards: [] });

export const routes = {
	"GET /rewards": ({ state }) => ({ stampCards: state.stampCards }),
};
