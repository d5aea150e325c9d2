// A multiple of 100, so that no whole percentage needs the server's rounding rule.
const BALANCE_CENTS = 1000;

/** Returns the order total that a sample balance pays for at `bonusPercent`. */
export function calculateIncentiveExample(bonusPercent) {
	const bonusCents = (BALANCE_CENTS * bonusPercent) / 100;
	return { balanceCents: BALANCE_CENTS, bonusCents, totalCents: BALANCE_CENTS + bonusCents };
}
