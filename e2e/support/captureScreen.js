import path from "node:path";

import { expect } from "@playwright/test";

import { findAccessibilityProblems } from "./findAccessibilityProblems";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const DEFAULT_VIEWPORTS = parseViewports(process.env.SCREENSHOT_SIZES ?? "360x640,430x932");

// Covers the animations that JavaScript drives, which Playwright can't fast-forward.
const ANIMATION_DURATION_MS = 300;
// Chromium sometimes schedules no idle period until the next frame is drawn.
const IDLE_TIMEOUT_MS = 1000;

/**
 * Writes screenshots/<size>/<name>.dark.png and .light.png from the page's current state, at each
 * size in SCREENSHOT_SIZES. At the first size, an accessibility problem fails the test.
 */
export async function captureScreen(page, name, { viewports = DEFAULT_VIEWPORTS } = {}) {
	const initialViewport = page.viewportSize();
	for (const viewport of viewports) {
		await page.setViewportSize(viewport);
		for (const colorScheme of ["light", "dark"]) {
			await page.emulateMedia({ colorScheme });
			await waitForRendering(page);
			const fileName = `${viewport.width}x${viewport.height}/${name}.${colorScheme}.png`;
			await page.screenshot({
				path: path.join(OUTPUT_DIRECTORY, fileName),
				animations: "disabled",
			});
			if (viewport === viewports[0]) {
				expect.soft(await findAccessibilityProblems(page), fileName).toEqual([]);
			}
		}
	}
	await page.setViewportSize(initialViewport);
}

function parseViewports(sizes) {
	return sizes.split(",").map((size) => {
		const match = size.trim().match(/^(\d+)x(\d+)$/);
		if (!match) {
			throw new Error(`SCREENSHOT_SIZES entry "${size}" is not WIDTHxHEIGHT`);
		}
		return { width: Number(match[1]), height: Number(match[2]) };
	});
}

async function waitForRendering(page) {
	// A new color scheme reaches the app with the next frame, and React renders it before the page is idle.
	await page.evaluate(
		(timeout) =>
			new Promise((resolve) =>
				requestAnimationFrame(() => requestIdleCallback(resolve, { timeout })),
			),
		IDLE_TIMEOUT_MS,
	);
	await page.waitForTimeout(ANIMATION_DURATION_MS);
	await page.waitForFunction(() => {
		// A lazy image outside the viewport would never complete.
		const images = [...document.images];
		images.forEach((image) => image.setAttribute("loading", "eager"));
		return document.fonts.status === "loaded" && images.every((image) => image.complete);
	});
}
