import { randomUUID } from "node:crypto";

export function buildPaymentMethod(overrides) {
	return {
		id: randomUUID(),
		brand: "Visa",
		last4: "4242",
		expMonth: 12,
		expYear: new Date().getFullYear() + 3,
		label: "personal",
		isDefault: true,
		...overrides,
	};
}
