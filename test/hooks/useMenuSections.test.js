import { renderHook } from "@testing-library/react-native";

import { useMenuSections } from "../../src/hooks/useMenuSections";
import { buildMenuItem } from "../factories/menus";

const ramen = buildMenuItem();
const gyoza = buildMenuItem({ category: "Sides" });
const menuItems = [ramen, gyoza];

function buildQuery(itemIds, delayMs = 0) {
	return { data: itemIds, dataUpdatedAt: Date.now() + delayMs };
}

function renderSections(initialProps) {
	return renderHook((query) => useMenuSections(menuItems, query), { initialProps });
}

test("a ranking that is loaded at mount is the first section, in rank order", () => {
	const { result } = renderSections(buildQuery([gyoza.id, ramen.id]));

	expect(result.current[0]).toMatchObject({ title: "Popular", menuItems: [gyoza, ramen] });
});

test("a late ranking is appended", () => {
	const { result, rerender } = renderSections(buildQuery(undefined));

	rerender(buildQuery([gyoza.id], 1000));

	expect(result.current.map(({ title }) => title)).toEqual(["Ramen", "Sides", "Popular"]);
});

test("a refetched ranking leaves the section unchanged", () => {
	const { result, rerender } = renderSections(buildQuery([gyoza.id]));

	rerender(buildQuery([ramen.id, gyoza.id], 1000));

	expect(result.current[0].menuItems).toEqual([gyoza]);
});

test("a ranking of deleted items adds no section", () => {
	const { result } = renderSections(buildQuery([buildMenuItem().id]));

	expect(result.current.map(({ title }) => title)).toEqual(["Ramen", "Sides"]);
});
