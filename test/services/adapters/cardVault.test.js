import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { runInThisContext } from "node:vm";

import { createCardVault } from "../../../src/services/adapters/cardVault";
import { useSessionStore } from "../../../src/stores/useSessionStore";

const CARD = { number: "4242424242424242", expMonth: 4, expYear: 2031, cvc: "123" };
const CARD_TOKEN = { providerRef: "tok_1", brand: "Visa", last4: "4242" };

// The test environment's global fetch is expo/fetch on a mocked native module.
const nodeFetch = runInThisContext("fetch");

let server;

afterEach(() => once(server.close(), "close"));

async function startVault({ status, body }) {
	const requests = [];
	server = createServer(async (request, response) => {
		const { method, url, headers } = request;
		requests.push({ method, url, headers, body: await json(request) });
		response.writeHead(status, { Connection: "close" }).end(JSON.stringify(body));
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const baseUrl = `http://127.0.0.1:${server.address().port}`;
	return { cardVault: createCardVault({ baseUrl, fetch: nodeFetch }), requests };
}

test("tokenize posts the card to /tokens", async () => {
	const { cardVault, requests } = await startVault({ status: 201, body: CARD_TOKEN });

	await cardVault.tokenize(CARD);

	expect(requests).toMatchObject([{ method: "POST", url: "/tokens", body: CARD }]);
});

test("tokenize returns the vault's token", async () => {
	const { cardVault } = await startVault({ status: 201, body: CARD_TOKEN });

	expect(await cardVault.tokenize(CARD)).toEqual(CARD_TOKEN);
});

test("tokenize doesn't send the session token", async () => {
	useSessionStore.getState().startSession("session-token");
	const { cardVault, requests } = await startVault({ status: 201, body: CARD_TOKEN });

	await cardVault.tokenize(CARD);

	expect(requests[0].headers).not.toHaveProperty("authorization");
});

test.each([
	[422, "invalid_card"],
	[503, "payment_unavailable"],
])("tokenize turns status %d into %s", async (status, code) => {
	const { cardVault } = await startVault({ status, body: {} });

	await expect(cardVault.tokenize(CARD)).rejects.toMatchObject({ code });
});

test("tokenize keeps a card number that the vault quotes out of the error", async () => {
	const { cardVault } = await startVault({ status: 422, body: { message: `bad ${CARD.number}` } });

	const error = await cardVault.tokenize(CARD).catch((caughtError) => caughtError);

	expect(error.message).not.toContain(CARD.number);
});
