import { calculateIncentiveExample } from "../../src/utils/calculateIncentiveExample";

test("calculateIncentiveExample adds the bonus to the balance", () => {
	expect(calculateIncentiveExample(33)).toEqual({
		balanceCents: 1000,
		bonusCents: 330,
		totalCents: 1330,
	});
});
