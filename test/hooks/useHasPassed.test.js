import { focusManager } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { useHasPassed } from "../../src/hooks/useHasPassed";
import { MINUTE_MS } from "../../src/utils/time";

function renderWithTenMinutesLeft() {
	jest.useFakeTimers({ now: new Date("2027-01-09T12:00:00Z") });
	return renderHook(() => useHasPassed("2027-01-09T12:10:00Z")).result;
}

/** Moves the clock without advancing the timers. */
function simulateDeviceSleep(durationMs) {
	act(() => focusManager.setFocused(false));
	jest.setSystemTime(Date.now() + durationMs);
	act(() => focusManager.setFocused(true));
}

test.each([
	[9, false],
	[10, true],
])("useHasPassed after %d of 10 minutes returns %s", (elapsedMinutes, expected) => {
	const result = renderWithTenMinutesLeft();

	act(() => jest.advanceTimersByTime(elapsedMinutes * MINUTE_MS));

	expect(result.current).toBe(expected);
});

test("useHasPassed counts the time during which the device slept", () => {
	const result = renderWithTenMinutesLeft();
	simulateDeviceSleep(9 * MINUTE_MS);

	act(() => jest.advanceTimersByTime(MINUTE_MS));

	expect(result.current).toBe(true);
});
