import { readSignInCode } from "../setup/accounts";
import { expect } from "./fixtures";

/** Submits `email` on Sign in, waits for the code input, and returns the code that was mailed. */
export async function requestCode(page, api, email) {
	await page.getByLabel("Your e-mail").fill(email);
	await page.getByRole("button", { name: "Send me a code" }).click();
	await expect(page.getByLabel("Code digit").first()).toBeFocused();
	return readSignInCode(api, email);
}

/** Types a six-digit code that differs from `correctCode`, and waits for the refusal. */
export async function enterWrongCode(page, correctCode) {
	await page.keyboard.type(correctCode === "000000" ? "111111" : "000000");
	await expect(page.getByText("Code invalid")).toBeVisible();
}
