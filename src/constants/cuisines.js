const AMBER = ["#FDE68A", "#F59E0B"];
const CORAL = ["#FDBA8C", "#F43F5E"];
const TEAL = ["#6EE7B7", "#0D9488"];
const SKY = ["#BAE6FD", "#3B82F6"];
const VIOLET = ["#DDD6FE", "#8B5CF6"];
const LIME = ["#D9F99D", "#22A55B"];
const PINK = ["#FBCFE8", "#EC4899"];
const ORANGE = ["#FED7AA", "#EA580C"];

/**
 * `illustration` is the cuisine's chip and the center of its cover. Each restaurant's cover takes
 * two of `coverIllustrations` and one of `coverGradients`.
 */
export const CUISINES = [
	{
		id: "coffee",
		label: "Coffee",
		illustration: "hot-beverage",
		coverIllustrations: ["croissant", "bagel", "cookie", "doughnut"],
		coverGradients: [AMBER, ORANGE, CORAL],
	},
	{
		id: "salads",
		label: "Salads",
		illustration: "green-salad",
		coverIllustrations: ["avocado", "tomato", "carrot", "lemon"],
		coverGradients: [LIME, TEAL, AMBER],
	},
	{
		id: "noodles",
		label: "Noodles",
		illustration: "steaming-bowl",
		coverIllustrations: ["dumpling", "fish-cake-with-swirl", "fried-shrimp", "oden"],
		coverGradients: [AMBER, CORAL, VIOLET],
	},
	{
		id: "mexican",
		label: "Mexican",
		illustration: "taco",
		coverIllustrations: ["avocado", "hot-pepper", "burrito", "ear-of-corn"],
		coverGradients: [TEAL, PINK, LIME],
	},
	{
		id: "sushi",
		label: "Sushi",
		illustration: "sushi",
		coverIllustrations: ["rice-ball", "bento-box", "fried-shrimp", "teacup-without-handle"],
		coverGradients: [SKY, TEAL, VIOLET],
	},
	{
		id: "pizza",
		label: "Pizza",
		illustration: "pizza",
		coverIllustrations: ["tomato", "cheese-wedge", "olive", "garlic"],
		coverGradients: [CORAL, LIME, VIOLET],
	},
	{
		id: "burgers",
		label: "Burgers",
		illustration: "hamburger",
		coverIllustrations: ["french-fries", "cup-with-straw", "hot-dog", "bacon"],
		coverGradients: [CORAL, SKY, ORANGE],
	},
	{
		id: "sandwiches",
		label: "Sandwiches",
		illustration: "sandwich",
		coverIllustrations: ["baguette-bread", "cheese-wedge", "tomato", "cucumber"],
		coverGradients: [SKY, LIME, PINK],
	},
	{
		id: "indian",
		label: "Indian",
		illustration: "curry-rice",
		coverIllustrations: ["flatbread", "hot-pepper", "mango", "cooked-rice"],
		coverGradients: [ORANGE, PINK, AMBER],
	},
	{
		id: "chinese",
		label: "Chinese",
		illustration: "takeout-box",
		coverIllustrations: ["dumpling", "fortune-cookie", "cooked-rice", "teacup-without-handle"],
		coverGradients: [CORAL, ORANGE, AMBER],
	},
	{
		id: "thai",
		label: "Thai",
		illustration: "pot-of-food",
		coverIllustrations: ["coconut", "hot-pepper", "mango", "fried-shrimp"],
		coverGradients: [LIME, VIOLET, PINK],
	},
	{
		id: "mediterranean",
		label: "Mediterranean",
		illustration: "stuffed-flatbread",
		coverIllustrations: ["falafel", "olive", "lemon", "eggplant"],
		coverGradients: [SKY, TEAL, ORANGE],
	},
	{
		id: "breakfast",
		label: "Breakfast",
		illustration: "pancakes",
		coverIllustrations: ["cooking", "bacon", "waffle", "hot-beverage"],
		coverGradients: [SKY, PINK, TEAL],
	},
	{
		id: "bakery",
		label: "Bakery",
		illustration: "croissant",
		coverIllustrations: ["baguette-bread", "pretzel", "bread", "cupcake"],
		coverGradients: [PINK, VIOLET, SKY],
	},
	{
		id: "chicken",
		label: "Chicken",
		illustration: "poultry-leg",
		coverIllustrations: ["french-fries", "hot-pepper", "ear-of-corn", "cup-with-straw"],
		coverGradients: [AMBER, TEAL, VIOLET],
	},
	{
		id: "italian",
		label: "Italian",
		illustration: "spaghetti",
		coverIllustrations: ["tomato", "cheese-wedge", "garlic", "olive"],
		coverGradients: [LIME, CORAL, SKY],
	},
	{
		id: "barbecue",
		label: "Barbecue",
		illustration: "meat-on-bone",
		coverIllustrations: ["cut-of-meat", "ear-of-corn", "poultry-leg", "hot-pepper"],
		coverGradients: [AMBER, ORANGE, TEAL],
	},
	{
		id: "desserts",
		label: "Desserts",
		illustration: "shortcake",
		coverIllustrations: ["doughnut", "soft-ice-cream", "strawberry", "cupcake"],
		coverGradients: [PINK, VIOLET, SKY],
	},
];

// The server can define a cuisine that an installed version of the app lacks.
const FALLBACK_CUISINE = {
	id: "other",
	label: "Food",
	illustration: "fork-and-knife-with-plate",
	coverIllustrations: ["green-salad", "sandwich", "cup-with-straw", "cookie"],
	coverGradients: [AMBER, TEAL, CORAL],
};

/**
 * Returns the cuisine with cuisineId, or a generic cuisine if the id is unknown.
 *
 * @param {string} [cuisineId]
 */
export function getCuisine(cuisineId) {
	return CUISINES.find((cuisine) => cuisine.id === cuisineId) ?? FALLBACK_CUISINE;
}
