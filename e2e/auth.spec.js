import { createCustomer, generateEmail, readSignInCode } from "./setup/accounts";
import { expect, test } from "./support/fixtures";
import { enterWrongCode, requestCode } from "./support/signInScreens";

test("a pasted code signs a returning customer in", async ({ api, openApp }) => {
	const { email } = await createCustomer(api);
	const page = await openApp();
	const code = await requestCode(page, api, email);

	await page.keyboard.insertText(code);

	await expect(page).toHaveURL("/home");
});

test("after an invalid code, a resent code signs in", async ({ api, openApp }) => {
	const email = generateEmail();
	const page = await openApp();
	await enterWrongCode(page, await requestCode(page, api, email));
	await page.getByRole("button", { name: "Resend code" }).click();
	await expect(page.getByText("New code sent")).toBeVisible();

	await page.getByLabel("Code digit").last().click();
	await page.keyboard.type(await readSignInCode(api, email));

	await expect(page.getByLabel("Your name")).toBeVisible();
});

test("Backspace corrects a mistyped digit", async ({ api, openApp }) => {
	const page = await openApp();
	const code = await requestCode(page, api, generateEmail());

	await page.keyboard.type(`${code.slice(0, 3)}9`);
	await page.keyboard.press("Backspace");
	await page.keyboard.type(code.slice(3));

	await expect(page.getByLabel("Your name")).toBeVisible();
});

test("after Sign out, the next user sees their own account", async ({ api, openApp }) => {
	const nextCustomer = await createCustomer(api, { displayName: "Maya Okafor" });
	const page = await openApp(await createCustomer(api), { path: "/account" });
	await page.getByRole("button", { name: "Sign out" }).click();
	await page.getByRole("button", { name: "Yes, sign out" }).click();

	await page.keyboard.type(await requestCode(page, api, nextCustomer.email));
	await page.getByRole("tab", { name: "Account" }).click();

	await expect(page.getByText("Maya Okafor")).toBeVisible();
});
