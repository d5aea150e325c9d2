import { CUISINES, getCuisine } from "../../src/constants/cuisines";
import { ILLUSTRATIONS } from "../../src/constants/illustrations";

test.each([...CUISINES, getCuisine("unknown")])(
	"cuisine $id uses bundled illustrations",
	(cuisine) => {
		const names = [cuisine.illustration, ...cuisine.coverIllustrations];

		expect(Object.keys(ILLUSTRATIONS)).toEqual(expect.arrayContaining(names));
	},
);

test.each([
	["thai", "Thai"],
	["unknown", "Food"],
])("getCuisine(%j) has the label %j", (cuisineId, expectedLabel) => {
	expect(getCuisine(cuisineId).label).toBe(expectedLabel);
});
