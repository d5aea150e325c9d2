import { getDocumentAsync } from "expo-document-picker";

/**
 * @typedef {object} PickedFile
 * @property {string} name The name that the user knows the file by.
 * @property {import("./sendUpload").FormDataFile} file
 *
 * @typedef {object} FileService
 * @property {() => Promise<PickedFile | null>} pickSpreadsheet Opens the system's file picker for
 *   a CSV or XLSX file. Resolves with null if the user cancels.
 */

// Android's document providers report a CSV file under any of the first three types.
const SPREADSHEET_MIME_TYPES = [
	"text/*",
	"application/csv",
	"application/vnd.ms-excel",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

/** @type {FileService} */
export const fileService = {
	async pickSpreadsheet() {
		const { canceled, assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
		if (canceled) {
			return null;
		}
		const [{ name, uri }] = assets;
		// The server identifies the format from the content, but Android requires a type for each part.
		return { name, file: { uri, name: "spreadsheet", type: "application/octet-stream" } };
	},
};
