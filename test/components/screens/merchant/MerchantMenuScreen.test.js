import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { expectRoute } from "../../../support/renderApp";
import { ITEM_PATH, renderMenuEditor } from "../../../support/renderMenuEditor";

const STOCK_ROUTE = `PUT ${ITEM_PATH}/stock`;

test("an empty menu offers to add a dish or import a file", async () => {
	await renderMenuEditor({ menu: [] });

	expect(screen.getByLabelText("Add a dish")).toBeOnTheScreen();
	expect(screen.getByLabelText("Import a file")).toBeOnTheScreen();
});

test("a menu of 2,000 items mounts only its first rows", async () => {
	await renderMenuEditor({
		menu: Array.from({ length: 2000 }, (_, index) => ({ name: `Item ${index}` })),
	});

	expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(50);
});

test("a search hides the items that don't match", async () => {
	await renderMenuEditor();

	fireEvent.changeText(screen.getByLabelText("Search the menu"), "gyo");

	await waitFor(() => expect(screen.queryByText("Miso ramen")).not.toBeOnTheScreen());
	expect(screen.getByText("Gyoza")).toBeOnTheScreen();
});

test("a stock change shows before the server responds", async () => {
	const { api, pressControl } = await renderMenuEditor();
	const releaseRoute = api.holdRoute(STOCK_ROUTE);

	await pressControl("Gyoza: Out today");

	await waitFor(() => expect(screen.getByLabelText("Gyoza: Out today")).toBeChecked());
	await act(async () => releaseRoute());
});

test("a failed stock change is reported and reverted", async () => {
	const { api, pressControl } = await renderMenuEditor();
	api.failRoute(STOCK_ROUTE);

	await pressControl("Gyoza: Out today");

	expect(await screen.findByText("That stock change wasn't saved")).toBeOnTheScreen();
	await waitFor(() => expect(screen.getByLabelText("Gyoza: In stock")).toBeChecked());
});

test("staff who aren't owners can mark an option sold out", async () => {
	const { api, pressControl } = await renderMenuEditor({ isOwner: false });
	await pressControl("Tonkotsu ramen: 2 options");

	await pressControl("Large: Out indefinitely");

	await waitFor(() =>
		expect(api.state.menuItems[0].modifierGroups[0].options).toMatchObject([
			{ available: true },
			{ available: false },
		]),
	);
});

test("staff who aren't owners get no editing controls", async () => {
	await renderMenuEditor({ isOwner: false });

	expect(screen.queryAllByLabelText(/^(Add|Edit|Import|Rename|Reorder) /)).toHaveLength(0);
});

test("a renamed category shows its new name", async () => {
	const { pressControl } = await renderMenuEditor();
	await pressControl("Rename Sides");
	fireEvent.changeText(screen.getByLabelText("Category name"), "Small plates");

	await pressControl("Save name");

	expect(await screen.findByText("Small plates")).toBeOnTheScreen();
});

test("a saved category order shows in the menu", async () => {
	const { pressControl } = await renderMenuEditor();
	await pressControl("Reorder categories");
	await pressControl("Move Sides up");

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	await waitFor(() => expect(screen.getAllByText(/^(Ramen|Sides)$/)[0]).toHaveTextContent("Sides"));
});
