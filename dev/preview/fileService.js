import { pickBrowserFile } from "./pickBrowserFile";

/**
 * Uses a file input, because expo-file-system throws in a browser.
 * @type {import("../../src/services/adapters/fileService").FileService}
 */
export const fileService = {
	async pickSpreadsheet() {
		const file = await pickBrowserFile(".csv,.tsv,.txt,.xls,.xlsx");
		return file && { name: file.name, file };
	},
};
