import moment from "moment";

import { formatDay } from "./time";

/** @import { CalendarDate } from "./calendarDates" */

// A multiple of 100, so that no whole percentage needs the server's rounding rule.
const EXAMPLE_BALANCE_CENTS = 1000;

/**
 * @param {CalendarDate} endsAt
 * @param {CalendarDate} today In the company's time zone.
 */
export function formatIncentiveEnd(endsAt, today) {
	return endsAt === today ? "Ends tonight" : `Last day: ${formatDay(endsAt, "UTC", today)}`;
}

/**
 * @param {{restaurantName?: string, bonusPercent: number, endsAt: CalendarDate}} incentive
 * @param {(amountCents: number) => string} formatPrice
 * @returns {{title: string, message: string}}
 */
export function buildIncentiveExample(
	{ restaurantName = "the place you choose", bonusPercent, endsAt },
	formatPrice,
) {
	const bonusCents = (EXAMPLE_BALANCE_CENTS * bonusPercent) / 100;
	const balance = formatPrice(EXAMPLE_BALANCE_CENTS);
	const total = formatPrice(EXAMPLE_BALANCE_CENTS + bonusCents);
	return {
		title: `${balance} of credit buys ${total}`,
		message:
			`Until the end of ${moment(endsAt).format("MMM D")}, a ${total} order at ${restaurantName} ` +
			`takes only ${balance} of someone's credit. ` +
			`Your company pays the full ${total}, including the ${formatPrice(bonusCents)} bonus.`,
	};
}
