export const CARD_LABELS = { personal: "Personal", company: "Company" };

/** Formats a saved card as "Visa ···· 4242". */
export function formatCardName({ brand, last4 }) {
	return `${brand} ···· ${last4}`;
}

/** Formats a saved card's label and expiry as "Personal · Expires 04/30". */
export function formatCardDetails({ label, expMonth, expYear }) {
	const expiry = `${String(expMonth).padStart(2, "0")}/${String(expYear).slice(-2)}`;
	return `${CARD_LABELS[label]} · Expires ${expiry}`;
}
