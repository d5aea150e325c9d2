import { Share } from "react-native";

/**
 * @typedef {object} SharingService
 * @property {(content: {title: string, text: string}) => Promise<void>} shareText Opens the
 *   system's share sheet. It also resolves if the user dismisses the sheet.
 */

/** @type {SharingService} */
export const sharingService = {
	async shareText({ title, text }) {
		// A mail app takes its subject from `title` on Android and from `subject` on iOS.
		await Share.share({ title, message: text }, { subject: title });
	},
};
