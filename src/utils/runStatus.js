import { getOrderStatus } from "./orderStatus";
import { formatPaidOrderCount } from "./runParticipants";
import { getRunnerName } from "./runSummary";
import { formatTime } from "./time";

/** @import { RunResponse } from "../services/api/schema" */
/** @import { OrderStatus } from "./orderStatus" */

// No event reports the drop-off, so a collected run counts as in transit for this long.
const TRANSIT_DURATION_MS = 45 * 60_000;

/**
 * Returns the user's text for who collects an open run and when it is sent.
 * @param {RunResponse} run
 * @param {boolean} hasCutoffPassed
 */
export function describeOpenRun(run, hasCutoffPassed) {
	if (hasCutoffPassed) {
		return "Time's up. We're closing the run now.";
	}
	const time = formatTime(run.cutoffAt, run.restaurant.timeZone);
	if (run.isRunner) {
		return `You're collecting. Sends automatically at ${time}.`;
	}
	const deadline = run.hasOrdered ? `Orders close at ${time}.` : `Add your order by ${time}.`;
	return `${getRunnerName(run)} is collecting. ${deadline}`;
}

/**
 * Returns the fields that the order status, timeline and departure time read, for a sent run as a whole.
 * @param {RunResponse} run
 */
export function toCombinedOrder(run) {
	const { restaurant, sentAt, acceptedAt, promisedAt, readyAt, collectedAt } = run;
	const sentState = acceptedAt ? "accepted" : "placed";
	return {
		restaurant,
		state: run.state === "sent" ? sentState : run.state,
		isActive: !collectedAt,
		placedAt: sentAt,
		acceptedAt,
		promisedAt,
		readyAt,
		collectedAt,
	};
}

/**
 * Returns the status of the user's order in `run` if it was rejected, refunded or never collected.
 * @param {RunResponse} run
 * @param {number} now Epoch milliseconds.
 * @returns {OrderStatus | null}
 */
export function getOwnOrderFailure({ myOrder }, now) {
	if (!myOrder?.runId || myOrder.isActive || myOrder.state === "cancelled") {
		return null;
	}
	return myOrder.state === "collected" && !myOrder.refundedAt ? null : getOrderStatus(myOrder, now);
}

/**
 * Returns the user's text for a run that is no longer open.
 * @param {RunResponse} run
 * @param {number} now Epoch milliseconds.
 * @returns {OrderStatus}
 */
export function getRunStatus(run, now) {
	const ownOrderFailure = getOwnOrderFailure(run, now);
	// The runner still collects the other orders, so the run's state remains their headline.
	if (ownOrderFailure && !run.isRunner) {
		return ownOrderFailure;
	}
	if (run.state === "cancelled") {
		return { tone: "neutral", ...describeCancellation(run) };
	}
	if (run.isRunner) {
		return getRunnerStatus(run, now);
	}
	if (run.hasOrdered) {
		return getMemberStatus(run, now);
	}
	return {
		tone: "neutral",
		headline: run.state === "collected" ? "This run is over" : "This run has closed",
		message: "You have no order in it, but you can still order on your own.",
	};
}

function getRunnerStatus(run, now) {
	if (run.state !== "collected") {
		return getProgressStatus(run, now);
	}
	return {
		tone: "success",
		headline: "Run complete",
		message: `You collected ${formatPaidOrderCount(run)} from ${run.restaurant.name}. Thanks for going!`,
	};
}

function getMemberStatus(run, now) {
	const { name } = run.restaurant;
	if (run.runnerId === null && run.state !== "collected") {
		return {
			...getProgressStatus(run, now),
			message: `The runner has left Swingby, so one of you needs to collect from ${name}.`,
		};
	}
	if (run.state === "sent") {
		return getProgressStatus(run, now);
	}
	if (run.state === "ready") {
		return {
			tone: "success",
			headline: "Your food is ready",
			message: `${getRunnerName(run)} will collect it from ${name}. You can stay put.`,
		};
	}
	const isInTransit = now - Date.parse(run.collectedAt) < TRANSIT_DURATION_MS;
	return {
		tone: "success",
		headline: isInTransit ? "On its way to you" : "Run complete",
		message: `${getRunnerName(run)} picked it up at ${name}.`,
	};
}

function getProgressStatus(run, now) {
	const order = toCombinedOrder(run);
	const status = getOrderStatus(order, now);
	return order.state === "placed" ? { ...status, headline: "Order sent" } : status;
}

function describeCancellation(run) {
	const { name } = run.restaurant;
	switch (run.cancellationCause) {
		case "no_colleague_orders":
			return {
				headline: run.isRunner ? "Nobody else ordered" : "This run has closed",
				message: "A run needs at least one teammate's order.",
			};
		case "no_orders_remain":
			return {
				headline: "This run is off",
				message: `There is nothing left to collect at ${name}.`,
			};
		default:
			return {
				headline: "Run cancelled",
				message: `${run.isRunner ? "You" : getRunnerName(run)} called off the run to ${name}. Nobody was charged.`,
			};
	}
}
