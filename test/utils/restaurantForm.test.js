import {
	buildRestaurantFormValues,
	buildRestaurantRequest,
	parseTaxRate,
} from "../../src/utils/restaurantForm";

test.each([
	["8.625", 8.625],
	["8,625", 8.625],
	[" 8.5 % ", 8.5],
	["0", 0],
	[".5", 0.5],
	["50", 50],
	["", null],
	["50.1", null],
	["8.6255", null],
	["-1", null],
	["eight", null],
])("parseTaxRate(%j) returns %j", (text, expected) => {
	expect(parseTaxRate(text)).toBe(expected);
});

test("buildRestaurantRequest omits the reward value while stamps and points are off", () => {
	const values = { ...buildRestaurantFormValues(), rewardValueCents: null };

	expect(buildRestaurantRequest(values, ["loyaltyEnabled", "rewardValueCents"])).toEqual({
		loyaltyEnabled: false,
	});
});
