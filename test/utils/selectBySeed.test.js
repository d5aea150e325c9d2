import { selectBySeed } from "../../src/utils/selectBySeed";

const ITEMS = ["a", "b", "c", "d"];
const SEEDS = Array.from({ length: 20 }, (_, index) => `restaurant-${index}`);

function selectForAllSeeds() {
	return SEEDS.map((seed) => selectBySeed(ITEMS, seed));
}

test("selectBySeed returns the same item for the same seed", () => {
	expect(selectForAllSeeds()).toEqual(selectForAllSeeds());
});

test("selectBySeed distributes different seeds over all items", () => {
	expect(new Set(selectForAllSeeds())).toEqual(new Set(ITEMS));
});
