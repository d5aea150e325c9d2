export function buildPreviewItem(overrides) {
	return {
		name: "Flat white",
		priceCents: 450,
		category: null,
		description: null,
		modifierGroups: [],
		currentPriceCents: null,
		...overrides,
	};
}

export function buildMenuImportPreview(overrides) {
	return {
		columns: [
			{ index: 0, header: "Item", sample: "Flat white" },
			{ index: 1, header: "Price", sample: "4.50" },
			{ index: 2, header: "Takeaway", sample: "4.00" },
		],
		mapping: { name: 0, price: 1, category: null, description: null, variation: null },
		items: [buildPreviewItem()],
		rowErrors: [],
		...overrides,
	};
}
