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
