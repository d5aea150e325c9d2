import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import BottomSheet from "../../../src/components/modals/BottomSheet";

beforeEach(() => jest.useFakeTimers());

async function swipeSheet(endEvent) {
	fireGestureHandler(getByGestureTestId("swipe-to-dismiss"), [{ state: State.END, ...endEvent }]);
	await act(() => jest.advanceTimersByTimeAsync(0));
}

test("BottomSheet calls onClose from its Close button", () => {
	const onClose = jest.fn();
	render(<BottomSheet isVisible title="Pickup time" onClose={onClose} />);

	fireEvent.press(screen.getByRole("button", { name: "Close" }));

	expect(onClose).toHaveBeenCalledTimes(1);
});

test("BottomSheet calls onClose for Android's back button", () => {
	const onClose = jest.fn();
	render(<BottomSheet isVisible title="Pickup time" onClose={onClose} />);

	fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

	expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
	["a long swipe", { translationY: 120, velocityY: 0 }],
	["a fast swipe", { translationY: 20, velocityY: 1200 }],
])("BottomSheet calls onClose after %s down", async (_, endEvent) => {
	const onClose = jest.fn();
	render(<BottomSheet isVisible title="Pickup time" onClose={onClose} />);

	await swipeSheet(endEvent);

	expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
	["a short, slow swipe", { translationY: 20, velocityY: 100 }],
	["a cancelled swipe", { state: State.CANCELLED, translationY: 120, velocityY: 0 }],
])("BottomSheet stays open after %s", async (_, endEvent) => {
	const onClose = jest.fn();
	render(<BottomSheet isVisible title="Pickup time" onClose={onClose} />);

	await swipeSheet(endEvent);

	expect(onClose).not.toHaveBeenCalled();
});
