import {
	formatParticipantCounts,
	formatPaidOrderCount,
	getSendWarning,
	listVisibleParticipants,
} from "../../src/utils/runParticipants";
import { buildParticipant, buildRun } from "../factories/runs";

const RUNNER = buildParticipant({ displayName: "Maya Okafor" });
const PAID = buildParticipant();
const CHOOSING = buildParticipant({ displayName: "Jon Kim", orderState: null });
const CANCELLED = buildParticipant({ orderState: "cancelled" });
const REFUNDED = buildParticipant({ orderState: "ready", isRefunded: true });

function buildRunWith(colleagues, overrides) {
	return buildRun({ runnerId: RUNNER.userId, participants: [RUNNER, ...colleagues], ...overrides });
}

test.each([
	["everyone has paid", [PAID], undefined],
	["one colleague is choosing", [PAID, CHOOSING], "Jon is still choosing"],
	["two colleagues are choosing", [PAID, CHOOSING, CHOOSING], "2 people are still choosing"],
	["only the runner has ordered", [], "Nobody else has ordered"],
	["the only colleague cancelled", [CANCELLED], "Nobody else has ordered"],
])("getSendWarning returns the expected title when %s", (_, colleagues, expectedTitle) => {
	const warning = getSendWarning(buildRunWith(colleagues), { hasUnpaidCart: false });

	expect(warning?.title).toBe(expectedTitle);
});

test("getSendWarning with an unpaid cart also names a colleague who is choosing", () => {
	const warning = getSendWarning(buildRunWith([PAID, CHOOSING]), { hasUnpaidCart: true });

	expect(warning.message).toContain("Jon is still choosing, too.");
});

test("listVisibleParticipants lists the runner, the user and those choosing first", () => {
	const currentUser = buildParticipant();
	const run = buildRunWith([PAID, CHOOSING, currentUser]);

	expect(listVisibleParticipants(run, currentUser.userId)).toEqual([
		RUNNER,
		currentUser,
		CHOOSING,
		PAID,
	]);
});

test("listVisibleParticipants omits those without an order from a sent run", () => {
	const run = buildRunWith([PAID, CHOOSING], { state: "sent" });

	expect(listVisibleParticipants(run, RUNNER.userId)).toEqual([RUNNER, PAID]);
});

test("formatPaidOrderCount excludes cancelled and refunded orders", () => {
	expect(formatPaidOrderCount(buildRunWith([PAID, CHOOSING, CANCELLED, REFUNDED]))).toBe("2 bags");
});

test("formatParticipantCounts counts those who have paid and those choosing", () => {
	expect(formatParticipantCounts(buildRunWith([PAID, CHOOSING]))).toBe("2 paid · 1 choosing");
});
