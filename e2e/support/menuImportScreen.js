import { buildCsvFile, chooseFile } from "./chooseFile";

export function getMenuImportPath(restaurant) {
	return `/merchant/import-menu/${restaurant.id}`;
}

/** Presses `buttonName` and picks a CSV file that consists of `lines`. */
export function chooseMenuFile(page, lines, buttonName = "Choose a file") {
	return chooseFile(page, buttonName, buildCsvFile("menu.csv", lines));
}

/** Goes from the preview's columns to the import's result. */
export async function confirmMenuImport(page) {
	await page.getByRole("button", { name: /^Review \d/ }).click();
	await page.getByRole("button", { name: /^Import \d/ }).click();
	await page.getByText("Your menu is in").waitFor();
}
