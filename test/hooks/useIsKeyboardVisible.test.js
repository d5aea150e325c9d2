import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { useIsKeyboardVisible } from "../../src/hooks/useIsKeyboardVisible";

test.each([
	[["keyboardDidShow"], true],
	[["keyboardDidShow", "keyboardDidHide"], false],
])("after the events %j it returns %s", (eventNames, expected) => {
	const { result } = renderHook(useIsKeyboardVisible);

	eventNames.forEach((eventName) => act(() => DeviceEventEmitter.emit(eventName, {})));

	expect(result.current).toBe(expected);
});
