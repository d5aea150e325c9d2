import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Text } from "react-native";

import PhotoField from "../../../src/components/photos/PhotoField";
import { ServicesContext } from "../../../src/hooks/useServices";
import { buildPickedPhoto } from "../../factories/files";

function pressButton(name) {
	return act(async () => {
		fireEvent.press(screen.getByRole("button", { name }));
	});
}

async function choosePhoto({
	onUpload = async () => {},
	pickPhoto = async () => buildPickedPhoto(),
} = {}) {
	render(
		<ServicesContext value={{ photoService: { pickPhoto } }}>
			<PhotoField
				label="Cover"
				photo={null}
				fallback={<Text>Fallback</Text>}
				onUpload={onUpload}
				onRemove={async () => {}}
			/>
		</ServicesContext>,
	);
	await pressButton("Choose photo");
}

test("PhotoField shows the upload's progress", async () => {
	await choosePhoto({ onUpload: (_, onProgress) => new Promise(() => onProgress(0.4)) });

	expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
});

test("PhotoField keeps showing the picked photo after the upload", async () => {
	await choosePhoto();

	expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: buildPickedPhoto().uri });
});

test("PhotoField explains a file that is not an image", async () => {
	await choosePhoto({ onUpload: () => Promise.reject({ code: "invalid_image" }) });

	expect(screen.getByText(/isn't a photo we can use/)).toBeOnTheScreen();
});

test("PhotoField retries a failed upload with the same photo", async () => {
	const onUpload = jest.fn().mockRejectedValueOnce({ code: "network_unreachable" });
	await choosePhoto({ onUpload });

	await pressButton("Try again");

	expect(onUpload.mock.calls[1][0]).toBe(onUpload.mock.calls[0][0]);
});

test.each(["camera_refused", "storage_refused"])(
	"PhotoField offers the settings after %s",
	async (code) => {
		await choosePhoto({ pickPhoto: () => Promise.reject({ code }) });

		expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
	},
);

test("PhotoField renders fallback after the photo is removed", async () => {
	await choosePhoto();

	await pressButton("Remove photo");

	expect(screen.getByText("Fallback")).toBeOnTheScreen();
});

test("PhotoField keeps the saved photo if a photo that failed to upload is removed", async () => {
	const onUpload = jest.fn().mockResolvedValueOnce().mockRejectedValue({ code: "timeout" });
	await choosePhoto({ onUpload });
	await pressButton("Choose photo");

	await pressButton("Remove photo");

	expect(screen.queryByText("Fallback")).toBeNull();
});
