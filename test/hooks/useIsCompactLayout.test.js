import { renderHook } from "@testing-library/react-native";

import { useIsCompactLayout } from "../../src/hooks/useIsCompactLayout";
import { resetWindowDimensions, setWindowDimensions } from "../support/windowDimensions";

afterEach(resetWindowDimensions);

test.each([
	[1, false],
	[1.3, true],
])("useIsCompactLayout at 360 points and font scale %d returns %s", (fontScale, expected) => {
	setWindowDimensions({ width: 360, fontScale });

	expect(renderHook(useIsCompactLayout).result.current).toBe(expected);
});
