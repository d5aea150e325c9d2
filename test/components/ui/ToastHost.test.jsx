import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import ToastHost from "../../../src/components/ui/ToastHost";
import { showToast } from "../../../src/stores/useToastStore";

function renderToast(toast) {
	showToast({ title: "Ready to collect", ...toast });
	render(<ToastHost />);
}

beforeEach(() => jest.useFakeTimers());

test("ToastHost announces the title and message to screen readers", () => {
	renderToast({ message: "Code 4827" });

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
		"Ready to collect. Code 4827",
	);
});

test("ToastHost dismisses a toast after 5 seconds", () => {
	renderToast();

	act(() => jest.advanceTimersByTime(5000));

	expect(screen.queryByText("Ready to collect")).not.toBeOnTheScreen();
});

test("ToastHost restarts the timeout for a replacement toast", () => {
	renderToast();
	act(() => jest.advanceTimersByTime(4000));

	act(() => showToast({ title: "Collected" }));
	act(() => jest.advanceTimersByTime(4000));

	expect(screen.getByText("Collected")).toBeOnTheScreen();
});

test("ToastHost calls the onPress of a pressed toast", () => {
	const onPress = jest.fn();
	renderToast({ onPress });

	fireEvent.press(screen.getByRole("button", { name: "Ready to collect" }));

	expect(onPress).toHaveBeenCalledTimes(1);
});
