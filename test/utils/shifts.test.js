import { createNextShift, hasOverlappingShifts, replaceDayShifts } from "../../src/utils/shifts";

const LUNCH = { open: "11:00", close: "14:00" };
const OVERNIGHT = { open: "18:00", close: "02:00" };

test.each([
	["separate shifts", [OVERNIGHT, LUNCH], false],
	["adjacent shifts", [LUNCH, { open: "14:00", close: "16:00" }], false],
	["intersecting shifts", [LUNCH, { open: "13:00", close: "16:00" }], true],
	["a shift inside an overnight shift", [OVERNIGHT, { open: "22:00", close: "23:00" }], true],
])("hasOverlappingShifts classifies %s", (_, shifts, expected) => {
	expect(hasOverlappingShifts(shifts)).toBe(expected);
});

test("replaceDayShifts changes only the given days", () => {
	const hours = [
		{ day: 1, ...LUNCH },
		{ day: 2, ...LUNCH },
	];

	expect(replaceDayShifts(hours, [1, 3], [OVERNIGHT])).toEqual([
		{ day: 1, ...OVERNIGHT },
		{ day: 2, ...LUNCH },
		{ day: 3, ...OVERNIGHT },
	]);
});

test("createNextShift wraps past midnight", () => {
	expect(createNextShift({ open: "12:00", close: "21:30" })).toEqual({
		open: "22:30",
		close: "02:30",
	});
});
