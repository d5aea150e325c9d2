import { waitFor } from "@testing-library/react-native";

import { useMenuQuery, useNearbyRestaurantsQuery } from "../../src/hooks/useRestaurants";
import { buildMenuItem, buildModifierGroup } from "../factories/menus";
import { buildRestaurant } from "../factories/restaurants";
import { renderApiHook } from "../support/renderApiHook";

test("useNearbyRestaurantsQuery follows nextCursor", async () => {
	const restaurants = Array.from({ length: 25 }, () => buildRestaurant());
	const { result } = renderApiHook(() => useNearbyRestaurantsQuery({ lat: 37.79, lng: -122.4 }), {
		state: { restaurants },
	});
	await waitFor(() => expect(result.current.hasNextPage).toBe(true));

	const { data } = await result.current.fetchNextPage();

	expect(data.pages.flatMap((page) => page.items)).toEqual(restaurants);
});

test("useMenuQuery returns the menu items as an array", async () => {
	const menuItem = buildMenuItem({ modifierGroups: [buildModifierGroup()] });

	const { result } = renderApiHook(() => useMenuQuery(menuItem.restaurantId), {
		state: { menuItems: [menuItem] },
	});

	await waitFor(() => expect(result.current.data).toEqual([menuItem]));
});
