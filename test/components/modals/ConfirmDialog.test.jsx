import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import ConfirmDialog from "../../../src/components/modals/ConfirmDialog";

function renderConfirmDialog(props) {
	const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
	render(
		<ConfirmDialog
			isVisible
			title="Delete this card?"
			message="You can add it again later."
			confirmLabel="Delete"
			{...handlers}
			{...props}
		/>,
	);
	return handlers;
}

beforeEach(() => jest.useFakeTimers());

test.each([
	["Delete", "onConfirm"],
	["Cancel", "onCancel"],
])("ConfirmDialog's %s button calls %s", (name, handlerName) => {
	const handlers = renderConfirmDialog();

	fireEvent.press(screen.getByRole("button", { name }));

	expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test("ConfirmDialog ignores Android's back button while loading", () => {
	const { onCancel } = renderConfirmDialog({ isLoading: true });

	fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

	expect(onCancel).not.toHaveBeenCalled();
});

test("ConfirmDialog shows an alert for error", () => {
	renderConfirmDialog({ error: new Error("request failed") });

	expect(screen.getByRole("alert")).toBeOnTheScreen();
});
