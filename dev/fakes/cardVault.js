import cardValidator from "card-validator";
import { randomUUID } from "expo-crypto";

/**
 * Tokenizes on the device. The dev server's vault declines a token whose last4 is 0002.
 * @type {import("../../src/services/adapters/cardVault").CardVault}
 */
export const fakeCardVault = {
	async tokenize({ number }) {
		const last4 = number.slice(-4);
		return {
			providerRef: `fake_${last4}_${randomUUID()}`,
			brand: cardValidator.number(number).card?.niceType ?? "Card",
			last4,
		};
	},
};
