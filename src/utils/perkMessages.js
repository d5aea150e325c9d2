import moment from "moment";

import { formatLastDate } from "./shortDates";
import { toZonedDate, toZonedMoment } from "./time";
import { formatTimeZone } from "./timeZones";

/** @import * as Schema from "../services/api/schema" */

const CURRENT_PERIOD_LABELS = { day: "today", week: "this week", month: "this month" };

/**
 * Returns the amount to show and the words that follow it.
 * @param {Schema.OwnMealPlan} mealPlan
 */
export function describePlanBalance(mealPlan, formatPrice) {
	const { amountCents, remainingCents, period, unavailableReason } = mealPlan;
	if (period === "day" && unavailableReason === "not_today") {
		return { balanceCents: amountCents, caption: "on each of your plan's days" };
	}
	return {
		balanceCents: remainingCents,
		caption: `left of ${formatPrice(amountCents)} ${CURRENT_PERIOD_LABELS[period]}`,
	};
}

/**
 * Returns when the plan resets, or else why it pays nothing and when it next will.
 * @param {Schema.PerksResponse} perks With a `mealPlan`.
 */
export function describePlanStatus({ company, mealPlan }, now) {
	const today = toZonedDate(now, company.timeZone);
	const resetDate = toZonedDate(mealPlan.resetsAt, company.timeZone);
	const formatNextAllowedDate = (startDate) =>
		formatUpcomingDate(findAllowedDate(startDate, mealPlan.allowedDays), today);

	switch (mealPlan.unavailableReason) {
		case "company_inactive":
			return describeInactiveCompany(company.name);
		case "paused":
			return `${company.name} has paused this plan, so it doesn't pay for orders right now.`;
		case "not_today": {
			const firstFundedDate = mealPlan.remainingCents > 0 ? today : resetDate;
			return `Your plan doesn't cover today. It's back ${formatNextAllowedDate(firstFundedDate)}.`;
		}
		case "used_up":
			return `You've used it all ${CURRENT_PERIOD_LABELS[mealPlan.period]}. There's more ${formatNextAllowedDate(resetDate)}.`;
		default:
			return `Applied at checkout. ${describeReset(resetDate, today)}`;
	}
}

/** Returns null if the device has the same UTC offset as `timeZone`. */
export function getTimeZoneNote(timeZone, now) {
	if (toZonedMoment(now, timeZone).utcOffset() === moment(now).utcOffset()) {
		return null;
	}
	return `Your plan's days follow ${formatTimeZone(timeZone)}.`;
}

export function describeInactiveCompany(companyName) {
	return `${companyName} isn't active on Swingby right now, so its credit can't be used.`;
}

/** @param {Schema.OwnCredit} credit */
export function describeCreditBalance({ amountCents, remainingCents }, formatPrice) {
	return remainingCents < amountCents
		? `${formatPrice(remainingCents)} left of ${formatPrice(amountCents)}`
		: `${formatPrice(amountCents)} to spend`;
}

/** @param {Schema.OwnIncentive} incentive */
export function describeIncentive({ usableCents, endsAt }, today, formatPrice) {
	const lastDate = formatLastDate(endsAt, today);
	return usableCents > 0
		? `Worth ${formatPrice(usableCents)}\nUntil ${lastDate}`
		: `Until ${lastDate}`;
}

export function describeBonus(bonusPercent) {
	return `Your company credit goes ${bonusPercent}% further here`;
}

export function getLeaveCompanyMessage(role) {
	const consequence =
		"Your meal plan and any unspent credit end straight away, and you leave the company's team. You'd need a new invitation to come back.";
	return role === "admin"
		? `${consequence} You also lose the company portal, and if nobody else is in the company, it's suspended.`
		: consequence;
}

function describeReset(resetDate, today) {
	return resetDate.diff(today, "days") <= 1
		? "Resets at midnight."
		: `Resets ${formatUpcomingDate(resetDate, today)}.`;
}

/** Returns the first date from `startDate` whose ISO weekday is in `allowedDays`. */
function findAllowedDate(startDate, allowedDays) {
	const dayOffsets = allowedDays.map((day) => (day - startDate.isoWeekday() + 7) % 7);
	return startDate.clone().add(Math.min(...dayOffsets), "days");
}

function formatUpcomingDate(date, today) {
	return date.calendar(today, {
		sameDay: "[today]",
		nextDay: "[tomorrow]",
		nextWeek: "[on] dddd",
		sameElse: "[on] MMM D",
	});
}
