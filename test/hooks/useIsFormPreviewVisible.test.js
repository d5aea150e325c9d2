import { renderHook } from "@testing-library/react-native";

import { useIsFormPreviewVisible } from "../../src/hooks/useIsFormPreviewVisible";
import { useIsKeyboardVisible } from "../../src/hooks/useIsKeyboardVisible";
import { setWindowDimensions } from "../support/windowDimensions";

jest.mock("../../src/hooks/useIsKeyboardVisible");

test.each([
	{ height: 640, isKeyboardVisible: false, expected: true },
	{ height: 640, isKeyboardVisible: true, expected: false },
	{ height: 932, isKeyboardVisible: true, expected: true },
])(
	"useIsFormPreviewVisible returns $expected for height $height and isKeyboardVisible $isKeyboardVisible",
	({ height, isKeyboardVisible, expected }) => {
		setWindowDimensions({ height });
		useIsKeyboardVisible.mockReturnValue(isKeyboardVisible);

		const { result } = renderHook(() => useIsFormPreviewVisible());

		expect(result.current).toBe(expected);
	},
);
