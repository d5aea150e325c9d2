import { randomUUID } from "node:crypto";

import { createSetupClient } from "../support/createSetupClient";
import { savePlace, TEST_PLACE } from "./places";
import { addCard } from "./wallet";

export function generateEmail() {
	return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(api, email) {
	const { items } = await api.get("/dev/mail", { to: email });
	return items[0].text.match(/\b\d{6}\b/)[0];
}

/** Returns the user's record with `token`, and with `api`, a set-up client signed in as the user. */
export async function signIn(api, email) {
	await api.post("/auth/code", { email });
	const code = await readSignInCode(api, email);
	const { token, user } = await api.post("/auth/verify", { email, code });
	return { ...user, token, api: createSetupClient(api.baseUrl, token) };
}

/** Creates a user who has a display name and nothing else. */
export async function signUp(api, { email = generateEmail(), displayName = "Sam Rivera" } = {}) {
	const user = await signIn(api, email);
	return { ...user, ...(await user.api.patch("/account", { displayName })) };
}

/** Creates a user who has finished onboarding, with a work place and a default card. */
export async function createCustomer(api, { place = TEST_PLACE, hasCard = true, ...profile } = {}) {
	const customer = await signUp(api, profile);
	await savePlace(customer, "work", place);
	if (hasCard) {
		await addCard(customer);
	}
	return customer;
}
