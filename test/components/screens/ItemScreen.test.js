import { act, fireEvent, screen } from "@testing-library/react-native";

import { navigationRef } from "../../../src/services/navigation/navigationRef";
import { useCartStore } from "../../../src/stores/useCartStore";
import { playImpactHaptic } from "../../../src/utils/haptics";
import { buildMenuItem, buildModifierGroup, buildModifierOption } from "../../factories/menus";
import { buildRestaurant } from "../../factories/restaurants";
import { addToCart, createMenuApi } from "../../support/menuScreens";
import { expectRoute, renderApp } from "../../support/renderApp";
import { resetWindowDimensions, setWindowDimensions } from "../../support/windowDimensions";

jest.mock("../../../src/utils/haptics");

const kumo = buildRestaurant();
const sizeGroup = buildModifierGroup();
const [regular, large] = sizeGroup.options;
const toppingGroup = buildModifierGroup({
	name: "Toppings",
	required: false,
	min: 0,
	max: 2,
	options: [
		...["Egg", "Corn", "Nori"].map((name) => buildModifierOption({ name })),
		buildModifierOption({ name: "Chashu", available: false }),
	],
});
const ramen = buildMenuItem({ modifierGroups: [sizeGroup, toppingGroup] });
const gyoza = buildMenuItem({ name: "Gyoza", priceCents: 650, allergens: ["wheat", "tree_nuts"] });

/** With `isEditing`, the screen edits the first line that `populateCart` adds. */
async function renderItemScreen({ menuItem, restaurant = kumo, populateCart, isEditing = false }) {
	const result = await renderApp({ api: createMenuApi(restaurant, [menuItem]) });
	populateCart?.();
	const lineKey = isEditing ? getCartLines()[0].key : undefined;
	const params = { restaurantId: restaurant.id, menuItemId: menuItem.id, lineKey };
	await act(async () => navigationRef.navigate("Item", params));
	await screen.findByRole("heading", { name: menuItem.name });
	return result;
}

const getCartLines = () => useCartStore.getState().lines;
const getButton = (name) => screen.getByRole("button", { name });
const getNoteField = () => screen.getByLabelText("Note for the kitchen");

afterEach(resetWindowDimensions);

describe("options", () => {
	test("acceptance check 2: choosing a required option enables Add to cart and adds its price", async () => {
		const { user } = await renderItemScreen({ menuItem: ramen });
		expect(getButton("Add to cart, $14.50")).toBeDisabled();

		await user.press(screen.getByRole("radio", { name: "Large, +$3.00" }));

		expect(getButton("Add to cart, $17.50")).toBeEnabled();
	});

	test("a hint names the required group that has no selection", async () => {
		await renderItemScreen({ menuItem: ramen });

		expect(screen.getByText("Size: choose 1 to continue")).toBeOnTheScreen();
	});

	test("a group at its max disables its other options", async () => {
		const { user } = await renderItemScreen({ menuItem: ramen });

		await user.press(screen.getByRole("checkbox", { name: "Egg" }));
		await user.press(screen.getByRole("checkbox", { name: "Corn" }));

		expect(screen.getByRole("checkbox", { name: "Nori" })).toBeDisabled();
		expect(screen.getByRole("checkbox", { name: "Egg" })).toBeEnabled();
	});

	test("a sold-out option is disabled", async () => {
		await renderItemScreen({ menuItem: ramen });

		expect(screen.getByRole("checkbox", { name: "Chashu, Sold out" })).toBeDisabled();
	});
});

describe("adding", () => {
	test("stores the options, quantity and note, and closes the screen", async () => {
		const { user } = await renderItemScreen({ menuItem: ramen });
		await user.press(screen.getByRole("radio", { name: /Large/ }));
		await user.press(getButton("Increase quantity"));
		await user.paste(getNoteField(), "No onion");

		await user.press(getButton("Add to cart, $35.00"));

		await expectRoute("Home");
		expect(getCartLines()).toMatchObject([
			{ chosenOptions: [large.id], quantity: 2, note: "No onion", unitPriceCents: 1750 },
		]);
	});

	test("a double tap adds once, with one haptic", async () => {
		await renderItemScreen({ menuItem: gyoza });
		const addButton = getButton(/Add to cart/);
		playImpactHaptic.mockClear();

		await act(async () => {
			fireEvent.press(addButton);
			fireEvent.press(addButton);
		});

		expect(getCartLines()).toMatchObject([{ quantity: 1 }]);
		expect(playImpactHaptic).toHaveBeenCalledTimes(1);
	});

	test.each([
		["Replace cart", "Gyoza"],
		["Keep my cart", "Margherita"],
	])("with another restaurant's cart, %s leaves only %s", async (buttonName, expectedName) => {
		const populateCart = () => addToCart(buildRestaurant(), buildMenuItem({ name: "Margherita" }));
		const { user } = await renderItemScreen({ menuItem: gyoza, populateCart });
		await user.press(getButton(/Add to cart/));

		await user.press(await screen.findByRole("button", { name: buttonName }));

		expect(getCartLines()).toMatchObject([{ name: expectedName }]);
	});

	test("is disabled when the cart has 50 lines", async () => {
		function populateCart() {
			for (let index = 0; index < 50; index++) {
				addToCart(kumo, gyoza, { note: `Note ${index}` });
			}
		}

		await renderItemScreen({ menuItem: gyoza, populateCart });

		expect(screen.getByText(/Your cart is full/)).toBeOnTheScreen();
		expect(getButton(/Add to cart/)).toBeDisabled();
	});

	test("is disabled while the restaurant is paused", async () => {
		const restaurant = buildRestaurant({ unavailableReason: "paused" });

		await renderItemScreen({ menuItem: gyoza, restaurant });

		expect(screen.getByText("This place isn't taking orders right now")).toBeOnTheScreen();
		expect(getButton(/Add to cart/)).toBeDisabled();
	});

	test.each([
		[1, "Add to cart$6.50"],
		[1.3, "Add$6.50"],
	])("at 360 points and font scale %d, the button reads %p", async (fontScale, expectedText) => {
		setWindowDimensions({ width: 360, fontScale });

		await renderItemScreen({ menuItem: gyoza });

		expect(getButton("Add to cart, $6.50")).toHaveTextContent(expectedText);
	});
});

describe("a sold-out item", () => {
	const menuItem = { ...gyoza, available: false };

	test("has an explanation instead of Add to cart", async () => {
		await renderItemScreen({ menuItem });

		expect(screen.getByText("Sorry, this is sold out")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: /Add to cart/ })).toBeNull();
	});

	test("leads back to the menu", async () => {
		const { user } = await renderItemScreen({ menuItem });

		await user.press(getButton("See the menu"));

		await expectRoute("Restaurant", { restaurantId: kumo.id });
	});
});

describe("editing", () => {
	const populateCart = () =>
		addToCart(kumo, ramen, { optionIds: [large.id], quantity: 20, note: "Hot" });

	test("Update cart replaces the line and keeps its other values", async () => {
		const { user } = await renderItemScreen({ menuItem: ramen, populateCart, isEditing: true });
		await user.press(screen.getByRole("radio", { name: "Regular" }));

		await user.press(getButton("Update cart, $290.00"));

		expect(getCartLines()).toMatchObject([
			{ chosenOptions: [regular.id], quantity: 20, note: "Hot" },
		]);
	});

	test("the quantity can't exceed 20", async () => {
		await renderItemScreen({ menuItem: ramen, populateCart, isEditing: true });

		expect(getButton("Increase quantity")).toBeDisabled();
	});

	test("a deleted option is reported and must be replaced", async () => {
		const menuItem = { ...ramen, modifierGroups: [{ ...sizeGroup, options: [regular] }] };

		await renderItemScreen({ menuItem, populateCart, isEditing: true });

		expect(screen.getByText("Something you chose is no longer available.")).toBeOnTheScreen();
		expect(getButton(/Update cart/)).toBeDisabled();
	});
});

describe("note", () => {
	test("is limited to 140 characters", async () => {
		await renderItemScreen({ menuItem: gyoza });

		expect(getNoteField()).toHaveProp("maxLength", 140);
	});

	test.each([
		["Discard", "Home"],
		["Keep editing", "Item"],
	])("closing with a typed note asks first, and %s ends on %s", async (buttonName, routeName) => {
		const { user } = await renderItemScreen({ menuItem: gyoza });
		await user.paste(getNoteField(), "Extra sauce");
		await user.press(getButton("Close"));

		await user.press(await screen.findByRole("button", { name: buttonName }));

		await expectRoute(routeName);
	});
});

test("lists the item's allergens", async () => {
	await renderItemScreen({ menuItem: gyoza });

	expect(screen.getByText("Contains wheat, tree nuts")).toBeOnTheScreen();
});

test("a deleted item leads back to the menu", async () => {
	const route = { name: "Item", params: { restaurantId: kumo.id, menuItemId: ramen.id } };
	const { user } = await renderApp({ api: createMenuApi(kumo, [gyoza]), route });

	await user.press(await screen.findByRole("button", { name: "See the menu" }));

	await expectRoute("Restaurant", { restaurantId: kumo.id });
});
