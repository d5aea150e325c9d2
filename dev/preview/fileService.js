/**
 * Uses a file input, because expo-file-system throws in a browser.
 * @type {import("../../src/services/adapters/fileService").FileService}
 */
export const fileService = {
	pickSpreadsheet() {
		const input = Object.assign(document.createElement("input"), {
			type: "file",
			accept: ".csv,.tsv,.txt,.xls,.xlsx",
		});
		return new Promise((resolve) => {
			input.onchange = () => resolve({ name: input.files[0].name, file: input.files[0] });
			input.oncancel = () => resolve(null);
			input.click();
		});
	},
};
