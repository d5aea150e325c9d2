import { act, renderHook } from "@testing-library/react-native";

import { useDebouncedValue } from "../../src/hooks/useDebouncedValue";

test.each([
	[249, "4"],
	[250, "415"],
])("useDebouncedValue, %d ms after a change, returns %s", (elapsedMs, expected) => {
	jest.useFakeTimers();
	const { result, rerender } = renderHook((value) => useDebouncedValue(value, 250), {
		initialProps: "4",
	});
	rerender("415");

	act(() => jest.advanceTimersByTime(elapsedMs));

	expect(result.current).toBe(expected);
});
