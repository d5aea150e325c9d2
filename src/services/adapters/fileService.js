import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/**
 * @typedef {object} PickedFile
 * @property {string} name The name that the user knows the file by.
 * @property {Blob} file Can be appended to FormData.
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
		// expo/fetch rejects React Native's `{uri, name, type}` FormData part.
		return { name: assets[0].name, file: new File(assets[0].uri) };
	},
};
