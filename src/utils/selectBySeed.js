const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 1_000_003;

/**
 * Returns a pseudo-random element of items that is constant for a given seed.
 *
 * @template Item
 * @param {Item[]} items
 * @param {string} seed
 * @returns {Item}
 */
export function selectBySeed(items, seed) {
	let hash = 0;
	for (const character of seed) {
		hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
	}
	return items[hash % items.length];
}
