/** Labels by allergen, in display order. */
export const ALLERGENS = {
	milk: { label: "Milk" },
	eggs: { label: "Eggs" },
	fish: { label: "Fish" },
	shellfish: { label: "Shellfish" },
	tree_nuts: { label: "Tree nuts" },
	peanuts: { label: "Peanuts" },
	wheat: { label: "Wheat" },
	soy: { label: "Soy" },
	sesame: { label: "Sesame" },
};
