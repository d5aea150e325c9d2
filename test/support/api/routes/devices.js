export const createState = () => ({ devices: [] });

export const routes = {
	"POST /devices": ({ state, body }) => {
		state.devices = [body];
	},
	"DELETE /devices": ({ state }) => {
		state.devices = [];
	},
};
