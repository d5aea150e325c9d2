import { screen } from "@testing-library/react-native";

import { expectRoute, renderApp } from "../../support/renderApp";

async function submitEmail(user, email) {
	await user.paste(screen.getByLabelText("Your e-mail"), email);
	await user.press(screen.getByRole("button", { name: "Send me a code" }));
}

test("requests a code for the trimmed address and opens VerifyCode", async () => {
	const { api, user } = await renderApp({ isSignedIn: false });

	await submitEmail(user, " pat@example.com ");

	await expectRoute("VerifyCode", { email: "pat@example.com" });
	expect(api.getRequests("POST /auth/code")).toMatchObject([
		{ body: { email: "pat@example.com" } },
	]);
});

test.each([
	["", "Enter your e-mail address"],
	["pat@example", "That doesn't look like an e-mail address"],
])("rejects the address %p without a request", async (email, expectedMessage) => {
	const { api, user } = await renderApp({ isSignedIn: false });

	await submitEmail(user, email);

	expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
	expect(api.getRequests("POST /auth/code")).toEqual([]);
});

test.each([
	[{ status: 422, code: "validation_failed" }, /doesn't look like an e-mail address/],
	[{ status: 429, code: "rate_limited", details: { retryAfterSeconds: 720 } }, /in 12 minutes/],
	[{ status: 503, code: "mail_unavailable" }, /couldn't send the e-mail/],
])("explains the failure %j and keeps the address", async (failure, expectedMessage) => {
	const { api, user } = await renderApp({ isSignedIn: false });
	api.failRoute("POST /auth/code", failure);

	await submitEmail(user, "pat@example.com");

	expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
	expect(screen.getByLabelText("Your e-mail")).toHaveDisplayValue("pat@example.com");
});

test("disables the button while the code is being sent", async () => {
	const { api, user } = await renderApp({ isSignedIn: false });
	api.holdRoute("POST /auth/code");

	await submitEmail(user, "pat@example.com");

	expect(await screen.findByRole("button", { name: "Send me a code", busy: true })).toBeDisabled();
});
