/** Returns React Navigation's `screens` linking config for those `routes` that declare `linking`. */
export function createLinkingScreens(routes) {
	return Object.fromEntries(
		routes.filter((route) => route.linking).map(({ name, linking }) => [name, linking]),
	);
}
