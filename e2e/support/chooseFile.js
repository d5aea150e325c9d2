/** Presses the button that opens a file picker, and picks `file`: a path or `{name, mimeType, buffer}`. */
export async function chooseFile(page, buttonName, file) {
	const fileChooserPromise = page.waitForEvent("filechooser");
	await page.getByRole("button", { name: buttonName, exact: true }).click();
	await (await fileChooserPromise).setFiles(file);
}

export function buildCsvFile(name, lines) {
	return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}
