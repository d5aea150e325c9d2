import { act, fireEvent, screen } from "@testing-library/react-native";

import { useClockStore } from "../../../src/stores/useClockStore";
import { expectRoute, renderApp } from "../../support/renderApp";

const EMAIL = "pat@example.com";
const INVALID_CODE = { status: 401, code: "invalid_code" };

function renderVerifyCodeScreen() {
	return renderApp({ isSignedIn: false, route: { name: "VerifyCode", params: { email: EMAIL } } });
}

const getCells = () => screen.getAllByLabelText("Code digit");
const getCellValues = () => getCells().map((cell) => cell.props.value);

// userEvent fails if the cell unmounts during the call, as it does after the sixth digit.
function typeDigits(digits) {
	[...digits].forEach((digit, index) => fireEvent.changeText(getCells()[index], digit));
}

async function expectSignInWithCode(api, code) {
	await expectRoute("Home");
	expect(api.getRequests("POST /auth/verify")).toMatchObject([{ body: { email: EMAIL, code } }]);
}

test("submits at the sixth typed digit, with leading zeros", async () => {
	const { api } = await renderVerifyCodeScreen();

	typeDigits("004217");

	await expectSignInWithCode(api, "004217");
});

test("submits a code that is pasted over typed digits", async () => {
	const { api } = await renderVerifyCodeScreen();
	typeDigits("99");

	fireEvent.changeText(getCells()[2], "004217");

	await expectSignInWithCode(api, "004217");
});

test("submits a code that autofill inserts into one cell digit by digit", async () => {
	const { api } = await renderVerifyCodeScreen();

	for (const cellText of ["0", "00", "004", "0042", "00421", "004217"]) {
		fireEvent.changeText(getCells()[0], cellText);
	}

	await expectSignInWithCode(api, "004217");
});

test("the cells request one-time-code autofill and have no length limit", async () => {
	await renderVerifyCodeScreen();

	expect(getCells()[0]).toHaveProp("autoComplete", "one-time-code");
	expect(getCells()[0].props.maxLength).toBeUndefined();
});

test("Backspace in any cell deletes the last digit", async () => {
	await renderVerifyCodeScreen();
	typeDigits("12");

	fireEvent(getCells()[4], "keyPress", { nativeEvent: { key: "Backspace" } });

	expect(getCellValues()).toEqual(["1", "", "", "", "", ""]);
});

test("a wrong code shows Code invalid and empties the cells", async () => {
	const { api } = await renderVerifyCodeScreen();
	api.failRoute("POST /auth/verify", INVALID_CODE);

	fireEvent.changeText(getCells()[0], "111111");

	expect(await screen.findByRole("alert")).toHaveTextContent("Code invalid");
	expect(getCellValues().join("")).toBe("");
});

test("a wrong code enables Resend during the cooldown", async () => {
	const { api } = await renderVerifyCodeScreen();
	api.failRoute("POST /auth/verify", INVALID_CODE);

	fireEvent.changeText(getCells()[0], "111111");

	expect(await screen.findByRole("button", { name: "Resend code" })).toBeEnabled();
});

test("Try again submits the same code after a network failure", async () => {
	const { api, user } = await renderVerifyCodeScreen();
	const restoreRoute = api.disconnectRoute("POST /auth/verify");
	fireEvent.changeText(getCells()[0], "004217");
	const retryButton = await screen.findByRole("button", { name: "Try again" });
	restoreRoute();

	await user.press(retryButton);

	await expectRoute("Home");
	expect(api.getRequests("POST /auth/verify")[1].body.code).toBe("004217");
});

describe("Resend", () => {
	async function resendAfterCooldown(user) {
		act(() => useClockStore.getState().setServerTime(Date.now() + 21_000));
		await user.press(screen.getByRole("button", { name: "Resend code" }));
	}

	test("is disabled during the cooldown", async () => {
		await renderVerifyCodeScreen();

		expect(screen.getByRole("button", { name: /^Resend code in 0:\d\d$/ })).toBeDisabled();
	});

	test("requests a code and restarts the cooldown", async () => {
		const { api, user } = await renderVerifyCodeScreen();

		await resendAfterCooldown(user);

		expect(await screen.findByRole("button", { name: /^Resend code in/ })).toBeDisabled();
		expect(api.getRequests("POST /auth/code")).toMatchObject([{ body: { email: EMAIL } }]);
	});

	test("shows the duration of a rate limit", async () => {
		const { api, user } = await renderVerifyCodeScreen();
		const details = { retryAfterSeconds: 600 };
		api.failRoute("POST /auth/code", { status: 429, code: "rate_limited", details });

		await resendAfterCooldown(user);

		expect(await screen.findByText("Too many tries. Try again in 10 minutes.")).toBeOnTheScreen();
	});
});
