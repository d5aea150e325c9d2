import { test as baseTest, expect } from "@playwright/test";

import { restoreClock } from "../setup/clock";
import { createAppContext } from "./createAppContext";
import { createSetupClient } from "./createSetupClient";
import { startDevServer } from "./startDevServer";

export { expect };

export const test = baseTest.extend({
	/** `test.use({ isSeeded: false })` at the top of a file starts its server with `--empty`. */
	isSeeded: [true, { scope: "worker", option: true }],

	server: [
		async ({ isSeeded }, provide) => {
			const server = await startDevServer({ isSeeded });
			await provide(server);
			await server.stop();
		},
		{ scope: "worker", timeout: 120_000 },
	],

	/** A signed-out set-up client. The server's clock is restored after each test. */
	async api({ server }, provide, testInfo) {
		const api = createSetupClient(server.url);
		const logOffset = server.getLog().length;
		await provide(api);
		if (testInfo.status !== testInfo.expectedStatus) {
			await testInfo.attach("server log", { body: server.getLog().slice(logOffset) });
		}
		await restoreClock(api);
	},

	/**
	 * `openApp(user, {path, pushPermission, position})` returns a page in a browser context of its
	 * own. Without `user` it is signed out; without `position`, location is refused. A page error or
	 * console warning fails the test unless it matches the option `expectedProblemPattern`.
	 */
	async openApp({ api, browser }, provide) {
		const contexts = [];
		const problems = [];

		await provide(
			async (
				user,
				{ path = "/", pushPermission = "granted", position, expectedProblemPattern } = {},
			) => {
				const context = await createAppContext(browser, {
					token: user?.token,
					settings: { apiUrl: api.baseUrl, pushPermission },
					position,
					onProblem(problem) {
						if (!expectedProblemPattern?.test(problem)) {
							problems.push(problem);
						}
					},
				});
				contexts.push(context);
				const page = await context.newPage();
				// With `path: null`, the test intercepts routes first and then calls `page.goto`.
				if (path !== null) {
					await page.goto(path);
				}
				return page;
			},
		);

		await Promise.all(contexts.map((context) => context.close()));
		expect(problems, "page errors and console warnings").toEqual([]);
	},
});
