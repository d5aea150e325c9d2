import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import BottomSheet from "../../../src/components/modals/BottomSheet";

beforeEach(() => jest.useFakeTimers());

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
