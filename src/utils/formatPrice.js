// Constructing a formatter is slow on Hermes, and a menu formats hundreds of prices.
const formattersByCurrency = new Map();

/**
 * Formats 1450 as "$14.50". Components get it bound to the account's currency from `useFormatPrice`.
 * @param {number} amountCents
 * @param {string} currency An ISO 4217 code.
 */
export function formatPrice(amountCents, currency) {
	if (!formattersByCurrency.has(currency)) {
		formattersByCurrency.set(
			currency,
			new Intl.NumberFormat("en-US", { style: "currency", currency }),
		);
	}
	const amount = formattersByCurrency.get(currency).format(Math.abs(amountCents) / 100);
	return amountCents < 0 ? `−${amount}` : amount;
}
