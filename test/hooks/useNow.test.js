import { focusManager } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { useNow } from "../../src/hooks/useNow";
import { useClockStore } from "../../src/stores/useClockStore";

test("useNow ticks on the server's time when the phone's clock is wrong", () => {
	jest.useFakeTimers({ now: new Date("2027-01-09T12:00:00Z") });
	useClockStore.getState().setServerTime(Date.parse("2027-01-09T12:10:00Z"));
	const { result } = renderHook(() => useNow(1_000));

	act(() => jest.advanceTimersByTime(2_000));

	expect(result.current).toBe(Date.parse("2027-01-09T12:10:02Z"));
});

test("useNow updates on a return to the foreground, before its next tick", () => {
	jest.useFakeTimers({ now: new Date("2027-01-09T12:00:00Z") });
	focusManager.setFocused(false);
	const { result } = renderHook(() => useNow(60_000));
	jest.setSystemTime(new Date("2027-01-09T15:00:00Z"));

	act(() => focusManager.setFocused(true));

	expect(result.current).toBe(Date.parse("2027-01-09T15:00:00Z"));
});
