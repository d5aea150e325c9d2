/** Near the restaurants that `createRestaurant` makes, and over 10 km from the seeded ones. */
export const TEST_PLACE = {
	address: "1111 Broadway, Oakland, CA 94607",
	lat: 37.8024,
	lng: -122.2729,
};

/** Among the seeded restaurants. */
export const SEED_PLACE = {
	address: "415 Mission St, San Francisco, CA 94105",
	lat: 37.7898,
	lng: -122.3969,
};

export function savePlace(user, kind, place) {
	return user.api.put(`/account/places/${kind}`, place);
}
