import { fireEvent, screen, within } from "@testing-library/react-native";
import { FlatList, StyleSheet } from "react-native";

import * as menuItemLabels from "../../../src/utils/menuItemLabels";
import { buildMenuItem } from "../../factories/menus";
import { addToCart, renderRestaurantScreen } from "../../support/menuScreens";
import { resetWindowDimensions, setWindowDimensions } from "../../support/windowDimensions";

const HEADER_HEIGHT = 260;
const VIEWPORT_SIZE = { width: 390, height: 700 };

function buildMenu({ itemCount, categorySize }) {
	return Array.from({ length: itemCount }, (_, index) =>
		buildMenuItem({
			name: `Item ${index}`,
			category: `Category ${Math.floor(index / categorySize)}`,
		}),
	);
}

function sumHeights(elements) {
	return elements.reduce((sum, { props }) => sum + StyleSheet.flatten(props.style).height, 0);
}

function scrollToRow(rowIndex) {
	const list = screen.getByTestId("menu-list");
	const { data: rows, getItemLayout } = list.props;
	const lastRowLayout = getItemLayout(rows, rows.length - 1);
	const contentSize = { ...VIEWPORT_SIZE, height: lastRowLayout.offset + lastRowLayout.length };
	fireEvent(list, "layout", { nativeEvent: { layout: VIEWPORT_SIZE } });
	fireEvent(list, "contentSizeChange", contentSize.width, contentSize.height);
	fireEvent.scroll(list, {
		nativeEvent: {
			contentOffset: { x: 0, y: getItemLayout(rows, rowIndex).offset },
			contentSize,
			layoutMeasurement: VIEWPORT_SIZE,
		},
	});
}

afterEach(() => {
	jest.restoreAllMocks();
	resetWindowDimensions();
});

test("a 500-item menu initially mounts only its first rows", async () => {
	await renderRestaurantScreen({ menuItems: buildMenu({ itemCount: 500, categorySize: 25 }) });

	expect(screen.getAllByLabelText(/^Item \d+/).length).toBeLessThan(20);
});

test("a 500-item menu scrolled to its middle mounts only the rows near the viewport", async () => {
	await renderRestaurantScreen({ menuItems: buildMenu({ itemCount: 500, categorySize: 500 }) });

	scrollToRow(250);

	expect(await screen.findByLabelText(/^Item 250,/)).toBeOnTheScreen();
	expect(screen.getAllByLabelText(/^Item \d+/).length).toBeLessThan(60);
});

test("a cart change re-renders only the row of its item", async () => {
	const menuItems = buildMenu({ itemCount: 6, categorySize: 3 });
	const { restaurant } = await renderRestaurantScreen({ menuItems });
	// Every render of a row calls this function once.
	const badgeSpy = jest.spyOn(menuItemLabels, "listMenuItemBadges");

	addToCart(restaurant, menuItems[4]);

	expect(badgeSpy.mock.calls.map(([menuItem]) => menuItem.name)).toEqual(["Item 4"]);
});

test.each([1, 1.3])(
	"at font scale %d, a tab scrolls by the height of the preceding rows",
	async (fontScale) => {
		setWindowDimensions({ fontScale });
		const { user } = await renderRestaurantScreen({
			menuItems: buildMenu({ itemCount: 6, categorySize: 2 }),
		});
		fireEvent(screen.getByTestId("menu-header"), "layout", {
			nativeEvent: { layout: { height: HEADER_HEIGHT } },
		});
		const list = within(screen.getByTestId("menu-list"));
		const precedingRows = [
			list.getAllByTestId("menu-heading")[0],
			...list.getAllByLabelText(/^Item [0-3],/),
		];
		const scrollSpy = jest.spyOn(FlatList.prototype, "scrollToOffset");

		await user.press(list.getByRole("tab", { name: "Category 2" }));

		expect(scrollSpy.mock.lastCall[0].offset).toBe(HEADER_HEIGHT + sumHeights(precedingRows));
	},
);
