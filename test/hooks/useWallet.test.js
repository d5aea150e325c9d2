import { useAddCardMutation } from "../../src/hooks/useWallet";
import { renderApiHook } from "../support/renderApiHook";

test("adding a card sends the API its token, but neither its number nor its CVC", async () => {
	const { api, result } = renderApiHook(useAddCardMutation);

	await result.current.mutateAsync({
		number: "4242424242424242",
		expMonth: 4,
		expYear: 2040,
		cvc: "123",
		label: "company",
	});

	expect(api.getRequests("POST /payment-methods")[0].body).toEqual({
		providerRef: expect.stringMatching(/^fake_4242_/),
		brand: "Visa",
		last4: "4242",
		expMonth: 4,
		expYear: 2040,
		label: "company",
	});
});
