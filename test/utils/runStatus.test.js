import { getRunStatus } from "../../src/utils/runStatus";
import { buildOrder } from "../factories/orders";
import { buildRun } from "../factories/runs";
import { buildTimestamp } from "../factories/time";

const RUNNER = { isRunner: true };
const MEMBER = { hasOrdered: true };
const REJECTED = { myOrder: buildOrder({ state: "rejected", runId: "run-id" }) };
const ACCEPTED = { state: "sent", acceptedAt: buildTimestamp(-9) };

test.each([
	["a sent run", { ...MEMBER, state: "sent" }, "Order sent"],
	["an accepted run", { ...MEMBER, ...ACCEPTED }, "Ready at"],
	["an overdue run", { ...RUNNER, ...ACCEPTED, promisedAt: buildTimestamp(-2) }, "Running late"],
	["the runner's ready run", { ...RUNNER, state: "ready" }, "Ready to collect"],
	["a member's ready run", { ...MEMBER, state: "ready" }, "Your food is ready"],
	["a run just collected", { ...MEMBER, state: "collected" }, "On its way to you"],
	[
		"a run collected an hour ago",
		{ ...MEMBER, state: "collected", collectedAt: buildTimestamp(-60) },
		"Run complete",
	],
	["a teammate without an order", { state: "ready" }, "This run has closed"],
	["a member's rejected order", { ...REJECTED, state: "ready" }, "Order not accepted"],
	["the runner's rejected order", { ...RUNNER, ...REJECTED, state: "ready" }, "Ready to collect"],
	["cancellation by the runner", { state: "cancelled" }, "Run cancelled"],
	[
		"no colleague orders",
		{ ...RUNNER, state: "cancelled", cancellationCause: "no_colleague_orders" },
		"Nobody else ordered",
	],
	[
		"no remaining orders",
		{ state: "cancelled", cancellationCause: "no_orders_remain" },
		"This run is off",
	],
])("getRunStatus returns the headline for %s", (_, overrides, expectedHeadline) => {
	expect(getRunStatus(buildRun(overrides), Date.now()).headline).toContain(expectedHeadline);
});
