/** Makes the preview's CodeScanner read `text`. */
export async function scanCode(page, text) {
	const input = page.getByLabel("Scanned text");
	await input.fill(text);
	await input.press("Enter");
}
