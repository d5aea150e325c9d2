import path from "node:path";

import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { buildCsvFile, chooseFile } from "../support/chooseFile";
import { expect, test } from "../support/fixtures";
import { holdRoute } from "../support/network";

const PHOTO_PATH = path.resolve(__dirname, "../../assets/illustrations/dumpling.webp");

test("uploading a photo", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api);
	const page = await openApp(owner, { path: "/merchant/menu" });
	await page.getByRole("button", { name: "Edit Gyoza" }).click();
	await chooseFile(page, "Choose photo", buildCsvFile("photo.jpg", ["Name,Price"]));
	await expect(page.getByText(/isn't a photo we can use/)).toBeVisible();
	await captureScreen(page, "photo-invalid");

	const releaseRoute = await holdRoute(
		page,
		"PUT /merchant/restaurants/{id}/menu-items/{id}/photo",
	);
	const progressBar = page.getByRole("progressbar", { name: "Uploading photo" });
	await chooseFile(page, "Choose photo", PHOTO_PATH);
	await expect(progressBar).toBeVisible();
	await captureScreen(page, "photo-uploading");

	releaseRoute();
	await expect(progressBar).toBeHidden();
	await expect(page.getByRole("group", { name: "Photo" }).getByRole("alert")).toBeHidden();
	await captureScreen(page, "photo-uploaded");
});

test("the explanation before the camera permission", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api);
	const page = await openApp(owner, { path: "/merchant/menu" });
	await page.getByRole("button", { name: "Edit Gyoza" }).click();
	await page.getByRole("button", { name: "Take photo" }).click();
	await expect(page.getByText("Use your camera?")).toBeVisible();
	await captureScreen(page, "photo-camera-permission");
});
