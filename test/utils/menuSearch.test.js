import { listDietaryTags, searchMenu } from "../../src/utils/menuSearch";
import { buildMenuItem } from "../factories/menus";

const menuItems = [
	{ name: "Phở gà", description: "With a side salad", dietaryTags: ["spicy"] },
	{ name: "Chef’s salad", dietaryTags: ["vegan", "spicy"] },
	{ name: "Crème brûlée", category: "Desserts", dietaryTags: ["vegetarian"] },
	{ name: "Smørrebrød" },
].map((overrides) => buildMenuItem({ description: "", ...overrides }));

function searchNames({ text = "", dietaryTags = [] }) {
	return searchMenu(menuItems, { text, dietaryTags }).map(({ name }) => name);
}

test.each([
	["PHO GA", ["Phở gà"]],
	[" brulee  crème ", ["Crème brûlée"]],
	["chef's", ["Chef’s salad"]],
	["smorrebrod", ["Smørrebrød"]],
	["dessert", ["Crème brûlée"]],
	[".*", []],
])("searchMenu matches %j to %j", (text, expected) => {
	expect(searchNames({ text })).toEqual(expected);
});

test("searchMenu ranks a name match above a description match", () => {
	expect(searchNames({ text: "salad" })).toEqual(["Chef’s salad", "Phở gà"]);
});

test("searchMenu counts a vegan item as vegetarian", () => {
	expect(searchNames({ dietaryTags: ["vegetarian"] })).toEqual(["Chef’s salad", "Crème brûlée"]);
});

test("searchMenu requires every selected tag", () => {
	expect(searchNames({ dietaryTags: ["vegetarian", "spicy"] })).toEqual(["Chef’s salad"]);
});

test("listDietaryTags omits the tags that no item has", () => {
	expect(listDietaryTags(menuItems)).toEqual(["vegan", "vegetarian", "spicy"]);
});
