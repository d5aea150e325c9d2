import { createCustomer } from "./setup/accounts";
import { SEED_PLACE } from "./setup/places";
import { expect, test } from "./support/fixtures";

const SEARCH_CASES = [
	{
		title: "shows the dish that matches despite case and accents",
		text: "TÓNKOTSU",
		expected: /Kumo Noodle Bar.*Tonkotsu ramen/,
	},
	{ title: "finds a name with a typo", text: "esquna", expected: /La Esquina/ },
];

for (const { title, text, expected } of SEARCH_CASES) {
	test(`Search ${title}`, async ({ api, openApp }) => {
		const page = await openApp(await createCustomer(api, { place: SEED_PLACE }), {
			path: "/search",
		});

		await page.getByRole("textbox", { name: "Search" }).fill(text);

		await expect(page.getByTestId("search-result")).toHaveText([expected]);
	});
}
