import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { enableAirplaneMode } from "../../../support/network";
import { expectRoute } from "../../../support/renderApp";
import { ITEM_PATH, renderMenuEditor } from "../../../support/renderMenuEditor";

const STOCK_ROUTE = `PUT ${ITEM_PATH}/stock`;

test("MerchantMenu offers to add an item or import a file while it is empty", async () => {
	await renderMenuEditor({ menu: [] });

	expect(screen.getByLabelText("Add a dish")).toBeOnTheScreen();
	expect(screen.getByLabelText("Import a file")).toBeOnTheScreen();
});

test("MerchantMenu mounts only the first rows of 2,000 items", async () => {
	await renderMenuEditor({
		menu: Array.from({ length: 2000 }, (_, index) => ({ name: `Item ${index}` })),
	});

	expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(50);
});

test("MerchantMenu hides the items that don't match a search", async () => {
	await renderMenuEditor();

	fireEvent.changeText(screen.getByLabelText("Search the menu"), "gyo");

	await waitFor(() => expect(screen.queryByText("Miso ramen")).not.toBeOnTheScreen());
	expect(screen.getByText("Gyoza")).toBeOnTheScreen();
});

test.each(["Sides", "Sold out (1)"])(
	"MerchantMenu lists only the items of the tab %p",
	async (name) => {
		const { user } = await renderMenuEditor({
			menu: [{ name: "Miso ramen" }, { name: "Gyoza", category: "Sides", available: false }],
		});

		await user.press(screen.getByRole("tab", { name }));

		expect(screen.getByText("Gyoza")).toBeOnTheScreen();
		expect(screen.queryByText("Miso ramen")).not.toBeOnTheScreen();
	},
);

test("MerchantMenu searches beyond the selected tab", async () => {
	const { user } = await renderMenuEditor();
	await user.press(screen.getByRole("tab", { name: "Sides" }));

	fireEvent.changeText(screen.getByLabelText("Search the menu"), "miso");

	expect(await screen.findByText("Miso ramen")).toBeOnTheScreen();
});

test("MerchantMenu starts a new item in the selected tab's category", async () => {
	const { pressControl, user } = await renderMenuEditor();
	await user.press(screen.getByRole("tab", { name: "Sides" }));

	await pressControl("Add a dish");

	expect(await screen.findByLabelText("Category")).toHaveDisplayValue("Sides");
});

test("MerchantMenu shows a stock change before the server responds", async () => {
	const { api, pressControl } = await renderMenuEditor();
	const releaseRoute = api.holdRoute(STOCK_ROUTE);

	await pressControl("Gyoza in stock");

	expect(await screen.findByLabelText(/^Edit Gyoza, .*, Out today$/)).toBeOnTheScreen();
	await act(async () => releaseRoute());
});

test("MerchantMenu reports and reverts a failed stock change", async () => {
	const { api, pressControl } = await renderMenuEditor();
	api.failRoute(STOCK_ROUTE);

	await pressControl("Gyoza in stock");

	expect(await screen.findByText("That stock change wasn't saved")).toBeOnTheScreen();
	expect(
		await screen.findByRole("switch", { name: "Gyoza in stock", checked: true }),
	).toBeOnTheScreen();
});

test("MerchantMenu marks an item sold out until further notice", async () => {
	const { api, pressControl } = await renderMenuEditor();
	await pressControl("More stock choices for Tonkotsu ramen");

	await pressControl(/^Sold out, Stays out/);

	await waitFor(() =>
		expect(api.state.menuItems[0]).toMatchObject({ available: false, soldOutUntil: null }),
	);
});

test("MerchantMenu restocks an item with one press", async () => {
	const { api, pressControl } = await renderMenuEditor({
		menu: [{ name: "Gyoza", available: false }],
	});

	await pressControl("Gyoza in stock");

	await waitFor(() => expect(api.state.menuItems[0].available).toBe(true));
});

test("MerchantMenu disables stock changes while offline", async () => {
	const { api, pressControl } = await renderMenuEditor();
	await pressControl("More stock choices for Tonkotsu ramen");

	enableAirplaneMode(api);

	expect(await screen.findByLabelText(/^Out today/)).toBeDisabled();
	expect(screen.getByLabelText("Large: Out today")).toBeDisabled();
	expect(screen.getByLabelText("Gyoza in stock")).toBeDisabled();
});

test("MerchantMenu lets staff who aren't owners mark an option sold out", async () => {
	const { api, pressControl } = await renderMenuEditor({ isOwner: false });
	await pressControl("More stock choices for Tonkotsu ramen");

	await pressControl("Large: Sold out");

	await waitFor(() =>
		expect(api.state.menuItems[0].modifierGroups[0].options).toMatchObject([
			{ available: true },
			{ available: false },
		]),
	);
});

test("MerchantMenu hides the editing controls from staff who aren't owners", async () => {
	await renderMenuEditor({ isOwner: false });

	expect(screen.queryAllByLabelText(/^(Add |Edit |Sort |Menu tools)/)).toHaveLength(0);
});

test("MerchantMenu shows a renamed category", async () => {
	const { pressControl } = await renderMenuEditor();
	await pressControl("Edit category Sides");
	fireEvent.changeText(screen.getByLabelText("Category name"), "Small plates");

	await pressControl("Save name");

	expect(await screen.findByRole("heading", { name: "Small plates" })).toBeOnTheScreen();
});

test("MerchantMenu lists an item once after its category is renamed from its own tab", async () => {
	const { pressControl, user } = await renderMenuEditor();
	await user.press(screen.getByRole("tab", { name: "Sides" }));
	await pressControl("Edit category Sides");
	fireEvent.changeText(screen.getByLabelText("Category name"), "Small plates");

	await pressControl("Save name");

	await screen.findByRole("heading", { name: "Small plates" });
	expect(screen.getAllByText("Gyoza")).toHaveLength(1);
});

test("MerchantMenu forgets a category name that was not saved", async () => {
	const { pressControl } = await renderMenuEditor();
	await pressControl("Edit category Sides");
	fireEvent.changeText(screen.getByLabelText("Category name"), "Small plates");
	await pressControl("Close");
	await waitFor(() => expect(screen.queryByLabelText("Category name")).not.toBeOnTheScreen());

	await pressControl("Edit category Sides");

	expect(await screen.findByLabelText("Category name")).toHaveDisplayValue("Sides");
});

test("MerchantMenu removes a category's items after a confirmed deletion", async () => {
	const { api, pressControl } = await renderMenuEditor();
	await pressControl("Edit category Ramen");
	await pressControl("Delete this category");

	await pressControl("Delete category");

	await waitFor(() => expect(screen.queryByText("Miso ramen")).not.toBeOnTheScreen());
	expect(api.state.menuItems).toMatchObject([{ name: "Gyoza" }]);
});

test("MerchantMenu shows the categories in their saved order", async () => {
	const { pressControl, user } = await renderMenuEditor();
	await pressControl("Menu tools");
	await user.press(await screen.findByText("Sort categories"));
	await pressControl("Move Sides up");

	await pressControl("Save");

	await expectRoute("MerchantMenu");
	await waitFor(() => expect(screen.getAllByText(/^(Ramen|Sides)$/)[0]).toHaveTextContent("Sides"));
});
