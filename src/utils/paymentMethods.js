export const CARD_LABELS = { personal: "Personal", company: "Company" };
export const CARD_LABEL_ICONS = { personal: "person-outline", company: "briefcase-outline" };

/** Formats a saved card as "Visa ···· 4242". A no-break space keeps the dots with the digits. */
export function formatCardName({ brand, last4 }) {
	return `${brand} ····\u00A0${last4}`;
}

/** Formats a saved card's label and expiry as "Personal · Expires 04/30". */
export function formatCardDetails(paymentMethod) {
	return `${CARD_LABELS[paymentMethod.label]} · ${formatCardExpiry(paymentMethod)}`;
}

/** Formats a saved card's expiry as "Expires 04/30" or "Expired 04/24". */
export function formatCardExpiry(paymentMethod) {
	const { expMonth, expYear } = paymentMethod;
	const expiry = `${String(expMonth).padStart(2, "0")}/${String(expYear).slice(-2)}`;
	return `${isCardExpired(paymentMethod) ? "Expired" : "Expires"} ${expiry}`;
}

/** A card is valid through the last day of its expiry month. */
export function isCardExpired({ expMonth, expYear }, now = new Date()) {
	// Date's month index is zero-based, so expMonth selects the following month.
	return now >= new Date(expYear, expMonth);
}

/** Returns the card with `selectedId`, or the default card without one, unless it has expired. */
export function findCheckoutPaymentMethod(paymentMethods, selectedId) {
	return paymentMethods
		.filter((method) => !isCardExpired(method))
		.find(({ id, isDefault }) => (selectedId ? id === selectedId : isDefault));
}

/** Summarizes a wallet in a few words. `paymentMethods` is undefined until it has loaded. */
export function describeWallet(paymentMethods) {
	if (!paymentMethods) {
		return "Your cards";
	}
	const defaultMethod = findCheckoutPaymentMethod(paymentMethods);
	if (defaultMethod) {
		return formatCardName(defaultMethod);
	}
	return paymentMethods.length === 0 ? "Add a card" : "No default card";
}

/** Returns `paymentMethods` with `updatedMethod` in it, and with at most one default card. */
export function replacePaymentMethod(paymentMethods, updatedMethod) {
	return paymentMethods.map((method) =>
		method.id === updatedMethod.id
			? updatedMethod
			: { ...method, isDefault: method.isDefault && !updatedMethod.isDefault },
	);
}

/** States the consequence of deleting a card from a wallet that holds `cardCount` cards. */
export function getCardDeletionMessage({ isDefault }, cardCount) {
	const placedOrdersNote = "Orders you've already placed with it will still be charged to it.";
	if (cardCount === 1) {
		return `It's your only card, so you'll need to add one before your next order. ${placedOrdersNote}`;
	}
	if (isDefault) {
		return `It's your default card, so checkout will ask which card to use. ${placedOrdersNote}`;
	}
	return `To pay with it again, you'll need to add it again. ${placedOrdersNote}`;
}
