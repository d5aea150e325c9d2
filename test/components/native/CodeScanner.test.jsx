import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";

import CodeScanner from "../../../src/components/native/CodeScanner";

jest.mock("expo-camera", () => ({ CameraView: "CameraView", useCameraPermissions: jest.fn() }));

function renderScanner(permission) {
	const requestPermission = jest.fn();
	const onScan = jest.fn();
	useCameraPermissions.mockReturnValue([permission, requestPermission, jest.fn()]);
	render(<CodeScanner onScan={onScan} />);
	return { requestPermission, onScan };
}

test("CodeScanner requests the permission from its explanation", () => {
	const { requestPermission } = renderScanner({ granted: false, canAskAgain: true });

	fireEvent.press(screen.getByRole("button", { name: "Continue" }));

	expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("CodeScanner offers the settings after a refusal", () => {
	renderScanner({ granted: false, canAskAgain: false });

	expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("CodeScanner reports a code that stays in view once", () => {
	const { onScan } = renderScanner({ granted: true });

	for (const data of ["K7PM", "K7PM", "B2XD"]) {
		fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { data });
	}

	expect(onScan.mock.calls).toEqual([["K7PM"], ["B2XD"]]);
});

test("CodeScanner asks for the typed code if the camera fails to start", () => {
	renderScanner({ granted: true });

	fireEvent(screen.UNSAFE_getByType(CameraView), "mountError");

	expect(screen.getByText("The camera didn't start. Type the code instead.")).toBeOnTheScreen();
});
