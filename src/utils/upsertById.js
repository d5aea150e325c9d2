/** Returns `items` with `newItem` replacing the item that has its id, or else appended. */
export function upsertById(items, newItem) {
	return items.some(({ id }) => id === newItem.id)
		? items.map((item) => (item.id === newItem.id ? newItem : item))
		: [...items, newItem];
}
