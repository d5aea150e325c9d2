import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const INITIAL_WINDOW = Dimensions.get("window");

export function setWindowDimensions(overrides) {
	act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, ...overrides } }));
}

export function resetWindowDimensions() {
	setWindowDimensions({});
}
