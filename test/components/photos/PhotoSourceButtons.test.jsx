import "../../support/asyncEnvironment";

import { render, screen, userEvent } from "@testing-library/react-native";

import PhotoSourceButtons from "../../../src/components/photos/PhotoSourceButtons";
import { ServicesContext } from "../../../src/hooks/useServices";

const takePhoto = jest.fn();

async function pressTakePhoto({ willPrompt }) {
	const onSelect = jest.fn();
	const photoService = { takePhoto, willPromptForPermission: async () => willPrompt };
	render(
		<ServicesContext value={{ photoService }}>
			<PhotoSourceButtons onSelect={onSelect} />
		</ServicesContext>,
	);
	await userEvent.press(screen.getByRole("button", { name: "Take photo" }));
	return onSelect;
}

test("Take photo opens the camera at once if no permission prompt follows", async () => {
	const onSelect = await pressTakePhoto({ willPrompt: false });

	expect(onSelect).toHaveBeenCalledWith(takePhoto);
});

test("Take photo explains the permission before the system's prompt", async () => {
	const onSelect = await pressTakePhoto({ willPrompt: true });

	expect(await screen.findByText("Use your camera?")).toBeOnTheScreen();
	expect(onSelect).not.toHaveBeenCalled();
});

test("Continue in the explanation opens the camera", async () => {
	const onSelect = await pressTakePhoto({ willPrompt: true });

	await userEvent.press(await screen.findByRole("button", { name: "Continue" }));

	expect(onSelect).toHaveBeenCalledWith(takePhoto);
});
