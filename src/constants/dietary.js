/** Badge props by dietary tag, in display order. */
export const DIETARY_BADGES = {
	vegan: { label: "Vegan", icon: "leaf", tone: "success" },
	vegetarian: { label: "Vegetarian", icon: "leaf", tone: "success" },
	spicy: { label: "Spicy", icon: "flame", tone: "danger" },
	gluten_free: { label: "Gluten-free", tone: "info" },
	halal: { label: "Halal", tone: "info" },
};
