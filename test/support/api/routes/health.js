export const routes = {
	"GET /health": () => ({ status: "ok" }),
};
