import { screen } from "@testing-library/react-native";

import { buildPickedFile } from "../../../factories/files";
import { buildMenuImportPreview, buildPreviewItem } from "../../../factories/menuImport";
import { renderApp } from "../../../support/renderApp";
import { createStaffApi } from "../../../support/renderQueue";

const IMPORT_ROUTE = "POST /merchant/restaurants/{restaurant_id}/menu/import";

async function renderPreview(state) {
	const api = createStaffApi(state);
	const params = { restaurantId: api.state.merchantRestaurants[0].id };
	const { services, user } = await renderApp({ api, route: { name: "MenuImport", params } });
	const pressButton = async (name) => user.press(await screen.findByRole("button", { name }));
	services.fileService.pickSpreadsheet.mockResolvedValueOnce(buildPickedFile({ name: "menu.csv" }));
	await pressButton("Choose a file");
	await screen.findByText("menu.csv");
	return { api, pressButton, user };
}

test("MenuImportScreen writes nothing before the confirmation", async () => {
	const { api, pressButton } = await renderPreview();

	await pressButton("Review 1 dish");

	expect(screen.getByText("Flat white")).toBeOnTheScreen();
	expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test.each([
	["Dine in", ["Coffee", null]],
	["No category", ["Coffee", "Dine in"]],
])("MenuImportScreen omits the unchecked category %p", async (label, expected) => {
	const items = ["Coffee", "Dine in", null].map((category) => buildPreviewItem({ category }));
	const { api, pressButton, user } = await renderPreview({
		menuImportPreview: buildMenuImportPreview({ items }),
	});
	await pressButton("Review 3 dishes");
	await user.press(screen.getByRole("checkbox", { name: `${label}, 1 dish` }));

	await pressButton("Import 2 dishes");

	await screen.findByText("Your menu is in");
	const [{ body }] = api.getRequests(IMPORT_ROUTE);
	expect(body.items.map(({ category }) => category)).toEqual(expected);
});

test("MenuImportScreen disables the review while the price column is unknown", async () => {
	await renderPreview({
		menuImportPreview: buildMenuImportPreview({
			mapping: { ...buildMenuImportPreview().mapping, price: null },
			items: [],
		}),
	});

	expect(screen.getByRole("button", { name: "Review dishes" })).toBeDisabled();
});

test("MenuImportScreen keeps the preview if choosing another file is cancelled", async () => {
	const { pressButton } = await renderPreview();

	await pressButton("Change");

	expect(await screen.findByRole("button", { name: "Review 1 dish" })).toBeOnTheScreen();
});

test("MenuImportScreen can retry a failed import", async () => {
	const { api, pressButton } = await renderPreview();
	const restoreRoute = api.disconnectRoute(IMPORT_ROUTE);
	await pressButton("Review 1 dish");
	await pressButton("Import 1 dish");
	await screen.findByText(/can't reach Swingby/);
	restoreRoute();

	await pressButton("Import 1 dish");

	expect(await screen.findByText(/^1 dish added/)).toBeOnTheScreen();
});
