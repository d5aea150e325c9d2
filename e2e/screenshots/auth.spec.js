import { generateEmail } from "../setup/accounts";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";
import { enterWrongCode, requestCode } from "../support/signInScreens";

test("sign in and code", async ({ api, openApp }) => {
	const page = await openApp();
	await expect(page.getByLabel("Your e-mail")).toBeVisible();
	await captureScreen(page, "sign-in");

	await page.getByLabel("Your e-mail").fill("sam@example");
	await page.keyboard.press("Enter");
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "sign-in-invalid");

	const code = await requestCode(page, api, generateEmail());
	await enterWrongCode(page, code);
	await captureScreen(page, "verify-code-invalid");

	await page.keyboard.type(code.slice(0, 4));
	await captureScreen(page, "verify-code");

	const restoreRoute = await failRoute(page, "POST /auth/verify", {
		status: 429,
		code: "rate_limited",
		details: { retryAfterSeconds: 600 },
	});
	await page.keyboard.type(code.slice(4));
	await expect(page.getByText("Too many tries")).toBeVisible();
	await captureScreen(page, "verify-code-rate-limited");

	await restoreRoute();
	await holdRoute(page, "POST /auth/verify");
	await page.getByRole("button", { name: "Try again" }).click();
	await captureScreen(page, "verify-code-submitting");
});

test("display name", async ({ api, openApp }) => {
	const page = await openApp();
	await page.keyboard.type(await requestCode(page, api, generateEmail()));
	await expect(page.getByLabel("Your name")).toBeVisible();

	await captureScreen(page, "display-name");
});
