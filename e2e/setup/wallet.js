import { randomUUID } from "node:crypto";

/** The dev server's vault declines a card whose `last4` is 0002. */
export function addCard(user, { last4 = "4242", ...overrides } = {}) {
	return user.api.post("/payment-methods", {
		providerRef: `fake_${last4}_${randomUUID()}`,
		brand: "Visa",
		last4,
		expMonth: 12,
		expYear: new Date().getFullYear() + 3,
		...overrides,
	});
}

/** Returns the `{providerRef, amountCents, state}` of every payment on this server, oldest first. */
export async function listPayments(api) {
	const { items } = await api.get("/dev/payments");
	return items;
}

/** Types a whole card into AddCard, relying on the focus to advance from field to field. */
export async function typeCard(page, number) {
	const expiry = `12${(new Date().getFullYear() + 3) % 100}`;
	await page.getByLabel("Card number").click();
	await page.keyboard.type(`${number}${expiry}123`, { delay: 50 });
}

/** Drags the Wallet card that ends in `last4` to the left. The swipe ends with `page.mouse.up()`. */
export async function dragCardLeft(page, last4) {
	const cardText = page.getByText(`•••• ${last4}`, { exact: true });
	await cardText.hover();
	const { x, y } = await cardText.boundingBox();
	await page.mouse.down();
	await page.mouse.move(x, y, { steps: 10 });
}
