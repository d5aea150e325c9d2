/** Locates a button by its whole accessible name. */
export function getButton(page, name) {
	return page.getByRole("button", { name, exact: true });
}
