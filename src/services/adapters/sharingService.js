import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/**
 * Each method opens the system's share sheet, and also resolves if the user dismisses it.
 * @typedef {object} SharingService
 * @property {(content: {title: string, text: string}) => Promise<void>} shareText
 * @property {(file: {name: string, mimeType: string, bytes: Uint8Array}) => Promise<void>} shareFile
 */

/** @type {SharingService} */
export const sharingService = {
	async shareText({ title, text }) {
		// A mail app takes its subject from `title` on Android and from `subject` on iOS.
		await Share.share({ title, message: text }, { subject: title });
	},

	async shareFile({ name, mimeType, bytes }) {
		// The file stays in the cache, because an Android app may read it after shareAsync resolves.
		const file = new File(Paths.cache, name);
		file.create({ overwrite: true });
		file.write(bytes);
		await shareAsync(file.uri, { mimeType, dialogTitle: name });
	},
};
