import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { CONTRACT_ROUTES } from "../../support/api/contract";
import { ROUTE_HANDLERS } from "../../support/api/routeRegistry";

const API_DIRECTORY = path.resolve(__dirname, "../../../src/services/api");
// Matches both apiClient.PUT(path) and apiClient.uploadFile("PUT", path).
const API_CALL_PATTERN =
	/apiClient\s*\.(?:uploadFile\(\s*")?(GET|POST|PUT|PATCH|DELETE)(?:\(|",)\s*"?([^",)]+)/g;

function findCalledRoutes() {
	return readdirSync(API_DIRECTORY)
		.map((fileName) => readFileSync(path.join(API_DIRECTORY, fileName), "utf8"))
		.flatMap((source) => [...source.matchAll(API_CALL_PATTERN)])
		.map(([, method, routePath]) => `${method} ${routePath}`);
}

test.each(findCalledRoutes())("the in-memory API handles %s", (route) => {
	expect(Object.keys(ROUTE_HANDLERS)).toContain(route);
});

test("the in-memory API has no route that openapi.json lacks", () => {
	expect(Object.keys(ROUTE_HANDLERS).filter((route) => !CONTRACT_ROUTES.includes(route))).toEqual(
		[],
	);
});
