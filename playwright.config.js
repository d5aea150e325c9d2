const { defineConfig } = require("@playwright/test");

const { findChromium } = require("./e2e/support/findChromium");
const { PAGE_LOAD_TIMEOUT_MS, PREVIEW_PORT, PREVIEW_URL } = require("./e2e/support/preview");

module.exports = defineConfig({
	// A run empties its output directory, so concurrent runs each need their own.
	outputDir: `test-results/${(process.env.E2E_RUN_ID ??= String(process.pid))}`,
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	timeout: 120_000,
	expect: { timeout: 15_000 },
	globalSetup: "./e2e/support/buildPreviewBundle.js",
	use: {
		baseURL: PREVIEW_URL,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		colorScheme: "dark",
		// Looping animations would occupy a core for each open page.
		contextOptions: { reducedMotion: "reduce" },
		locale: "en-US",
		timezoneId: "America/Los_Angeles",
		actionTimeout: 15_000,
		navigationTimeout: PAGE_LOAD_TIMEOUT_MS,
		launchOptions: {
			executablePath: findChromium(),
			// Partial raster can leave pixels of an earlier screen in a screenshot.
			args: ["--disable-gpu", "--disable-partial-raster"],
		},
		screenshot: "only-on-failure",
	},
	projects: [
		{ name: "e2e", testDir: "e2e", testIgnore: "**/screenshots/**" },
		{
			name: "screenshots",
			testDir: "e2e/screenshots",
			// A test captures many states, each in two themes and at every size in SCREENSHOT_SIZES.
			timeout: 300_000,
			use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
		},
	],
	webServer: {
		command: `npx expo start dev --port ${PREVIEW_PORT}`,
		url: `${PREVIEW_URL}/status`,
		env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
		reuseExistingServer: true,
		timeout: 120_000,
	},
});
