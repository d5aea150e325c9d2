import { screen, waitFor } from "@testing-library/react-native";

import { buildPickedPhoto } from "../../../factories/files";
import { expectRoute } from "../../../support/renderApp";
import { ITEM_PATH, ITEMS_PATH, renderMenuEditor } from "../../../support/renderMenuEditor";

async function fillNewItem() {
	const app = await renderMenuEditor();
	await app.pressControl("Add to Sides");
	await app.user.paste(await screen.findByLabelText("Dish name"), "Edamame");
	await app.user.paste(screen.getByLabelText("Price"), "4.5");
	return app;
}

test("saving an empty form names the missing fields and sends nothing", async () => {
	const { api, pressControl } = await renderMenuEditor();
	await pressControl("Add a dish");

	await pressControl("Save");

	expect(await screen.findByText("Give the dish a name")).toBeOnTheScreen();
	expect(api.getRequests(`POST ${ITEMS_PATH}`)).toEqual([]);
});

test("Save, add another creates the item and keeps only its category", async () => {
	const { api, pressControl } = await fillNewItem();

	await pressControl("Save, add another");

	await waitFor(() => expect(screen.getByLabelText("Dish name")).toHaveDisplayValue(""));
	expect(screen.getByLabelText("Category")).toHaveDisplayValue("Sides");
	expect(api.state.menuItems.at(-1)).toMatchObject({ name: "Edamame", priceCents: 450 });
});

test("a save repeated after a failed photo upload creates one item, with its photo", async () => {
	const { api, pressControl, services } = await fillNewItem();
	services.photoService.pickPhoto.mockResolvedValue(buildPickedPhoto());
	const restoreRoute = api.failRoute(`PUT ${ITEM_PATH}/photo`);
	await pressControl("Choose photo");
	await pressControl("Save");
	await screen.findByText(/The dish is saved, but its photo isn't/);
	restoreRoute();

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	expect(api.getRequests(`POST ${ITEMS_PATH}`)).toHaveLength(1);
	expect(api.state.menuItems.at(-1).photo).not.toBeNull();
});

test("a copied group is saved with the new item", async () => {
	const { api, pressControl, user } = await fillNewItem();
	await user.press(screen.getByText("Copy from another dish"));
	await user.press(await screen.findByText("Size · Tonkotsu ramen"));

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	expect(api.state.menuItems.at(-1).modifierGroups).toMatchObject([
		{ name: "Size", required: true, options: [{ priceCents: 0 }, { priceCents: 300 }] },
	]);
});

test("leaving with changes asks first", async () => {
	const { pressControl } = await fillNewItem();

	await pressControl("Back");

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("leaving an unchanged item doesn't ask", async () => {
	const { pressControl } = await renderMenuEditor();
	await pressControl(/^Edit Tonkotsu/);

	await pressControl("Back");

	await expectRoute("MerchantMenu");
});

test("a confirmed deletion removes the item from the menu", async () => {
	const { pressControl } = await renderMenuEditor();
	await pressControl(/^Edit Gyoza/);
	await pressControl("Delete this dish");

	await pressControl("Delete");

	await expectRoute("MerchantMenu");
	await waitFor(() => expect(screen.queryByText("Gyoza")).not.toBeOnTheScreen());
});
