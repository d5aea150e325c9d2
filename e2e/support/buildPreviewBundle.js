import { request } from "@playwright/test";

import { PREVIEW_URL } from "./preview";

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that Metro's cold build doesn't count against a test's timeout. */
export default async function buildPreviewBundle() {
	const context = await request.newContext({
		baseURL: PREVIEW_URL,
		failOnStatusCode: true,
		timeout: BUILD_TIMEOUT_MS,
	});
	const indexResponse = await context.get("/", { headers: { Accept: "text/html" } });
	const [, bundlePath] = (await indexResponse.text()).match(/<script src="([^"]+)"/);
	await context.get(bundlePath);
	await context.dispose();
}
