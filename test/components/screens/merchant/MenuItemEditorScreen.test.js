import { screen, waitFor } from "@testing-library/react-native";

import { buildPickedPhoto } from "../../../factories/files";
import { buildModifierGroup } from "../../../factories/menus";
import { expectRoute } from "../../../support/renderApp";
import { ITEM_PATH, ITEMS_PATH, renderMenuEditor } from "../../../support/renderMenuEditor";

async function fillNewItem() {
	const app = await renderMenuEditor();
	await app.pressControl("Add to Sides");
	await app.user.paste(await screen.findByLabelText("Dish name"), "Edamame");
	await app.user.paste(screen.getByLabelText("Price"), "4.5");
	return app;
}

async function expandSizeGroup() {
	const app = await renderMenuEditor({
		menu: [{ modifierGroups: [buildModifierGroup(), buildModifierGroup({ name: "Broth" })] }],
	});
	await app.pressControl(/^Edit Tonkotsu/);
	await app.user.press(await screen.findByText("Size · choose 1"));
	return app;
}

test("MenuItemEditor rejects an empty form without a request", async () => {
	const { api, pressControl } = await renderMenuEditor();
	await pressControl("Add a dish");

	await pressControl("Save");

	expect(await screen.findByText("Give the dish a name")).toBeOnTheScreen();
	expect(api.getRequests(`POST ${ITEMS_PATH}`)).toEqual([]);
});

test("MenuItemEditor keeps only the category after Save, add another", async () => {
	const { api, pressControl } = await fillNewItem();

	await pressControl("Save, add another");

	await waitFor(() => expect(screen.getByLabelText("Dish name")).toHaveDisplayValue(""));
	expect(screen.getByLabelText("Category")).toHaveDisplayValue("Sides");
	expect(api.state.menuItems.at(-1)).toMatchObject({ name: "Edamame", priceCents: 450 });
});

test("MenuItemEditor repeats a failed creation with the same id", async () => {
	const { api, pressControl } = await fillNewItem();
	const restoreRoute = api.failRoute(`POST ${ITEMS_PATH}`);
	await pressControl("Save");
	await screen.findByRole("alert");
	restoreRoute();

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	const { id } = api.state.menuItems.at(-1);
	expect(api.getRequests(`POST ${ITEMS_PATH}`)).toMatchObject([{ body: { id } }, { body: { id } }]);
});

test("MenuItemEditor sends a new id after Save, add another", async () => {
	const { api, pressControl, user } = await fillNewItem();
	await pressControl("Save, add another");
	await waitFor(() => expect(screen.getByLabelText("Dish name")).toHaveDisplayValue(""));
	await user.paste(screen.getByLabelText("Dish name"), "Karaage");
	await user.paste(screen.getByLabelText("Price"), "9");

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	const [firstRequest, secondRequest] = api.getRequests(`POST ${ITEMS_PATH}`);
	expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
});

test("MenuItemEditor creates one item if a save is repeated after a failed upload", async () => {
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

test("MenuItemEditor saves a copied modifier group with a new item", async () => {
	const { api, pressControl, user } = await fillNewItem();
	await user.press(screen.getByText("Copy from another dish"));
	await user.press(await screen.findByText("Size · Tonkotsu ramen"));

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	expect(api.state.menuItems.at(-1).modifierGroups).toMatchObject([
		{ name: "Size", required: true, options: [{ priceCents: 0 }, { priceCents: 300 }] },
	]);
});

test("MenuItemEditor saves an edited group together with a collapsed one", async () => {
	const { api, pressControl, user } = await expandSizeGroup();
	await user.paste(screen.getByLabelText("Extra charge for option 2"), "4");

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	expect(api.state.menuItems[0].modifierGroups).toMatchObject([
		{ name: "Size", options: [{ priceCents: 0 }, { priceCents: 400 }] },
		{ name: "Broth", options: [{ priceCents: 0 }, { priceCents: 300 }] },
	]);
});

test("MenuItemEditor keeps a collapsed group when the group before it is removed", async () => {
	const { api, pressControl } = await expandSizeGroup();
	const [, expectedGroup] = api.state.menuItems[0].modifierGroups;
	await pressControl("Remove this group");

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	expect(api.state.menuItems[0].modifierGroups).toEqual([expectedGroup]);
});

test("MenuItemEditor asks before discarding changes", async () => {
	const { pressControl } = await fillNewItem();

	await pressControl("Back");

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("MenuItemEditor leaves without asking if a group was only expanded", async () => {
	const { pressControl } = await expandSizeGroup();

	await pressControl("Back");

	await expectRoute("MerchantMenu");
});

test("MenuItemEditor removes the item from the menu after a confirmed deletion", async () => {
	const { pressControl } = await renderMenuEditor();
	await pressControl(/^Edit Gyoza/);
	await pressControl("Delete this dish");

	await pressControl("Delete");

	await expectRoute("MerchantMenu");
	await waitFor(() => expect(screen.queryByText("Gyoza")).not.toBeOnTheScreen());
});
