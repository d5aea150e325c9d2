export const PEOPLE_PATH = "/company?tab=people";

export function getButton(page, name) {
	return page.getByRole("button", { name, exact: true });
}

/** Presses "Choose a file" and picks a CSV file that consists of `lines`. */
export async function chooseRoster(page, lines) {
	const fileChooserPromise = page.waitForEvent("filechooser");
	await getButton(page, "Choose a file").click();
	const fileChooser = await fileChooserPromise;
	await fileChooser.setFiles({
		name: "staff.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(lines.join("\n")),
	});
}
