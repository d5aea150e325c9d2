import { readdirSync } from "node:fs";
import path from "node:path";

// Each file in routes/ exports `routes`, and `createState` if it has records of its own.
const ROUTES_DIRECTORY = path.join(__dirname, "routes");
const areas = readdirSync(ROUTES_DIRECTORY).map((fileName) =>
	require(path.join(ROUTES_DIRECTORY, fileName)),
);

/** Handlers by route, written as in openapi.json: "GET /account". */
export const ROUTE_HANDLERS = Object.assign({}, ...areas.map((area) => area.routes));

export function createDefaultState() {
	return Object.assign({}, ...areas.map((area) => area.createState?.()));
}
