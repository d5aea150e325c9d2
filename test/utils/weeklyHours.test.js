import { formatWeeklyHours } from "../../src/utils/weeklyHours";

test("formatWeeklyHours lists Monday first and Sunday last", () => {
	const days = formatWeeklyHours([]);

	expect([days[0], days[6]]).toEqual([
		{ day: 1, name: "Monday", intervals: [] },
		{ day: 7, name: "Sunday", intervals: [] },
	]);
});

test("formatWeeklyHours sorts a day's intervals", () => {
	const [monday] = formatWeeklyHours([
		{ day: 1, open: "17:00", close: "22:00" },
		{ day: 1, open: "11:30", close: "14:00" },
	]);

	expect(monday.intervals).toEqual(["11:30\u00A0am – 2\u00A0pm", "5\u00A0pm – 10\u00A0pm"]);
});

test.each(["23:59", "00:00"])("formatWeeklyHours formats 00:00 to %s as 24 hours", (close) => {
	const [monday] = formatWeeklyHours([{ day: 1, open: "00:00", close }]);

	expect(monday.intervals).toEqual(["Open 24 hours"]);
});
