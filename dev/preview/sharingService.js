import { showToast } from "../../src/stores/useToastStore";

/**
 * Copies the text, because not every desktop browser has a share sheet.
 * @type {import("../../src/services/adapters/sharingService").SharingService}
 */
export const sharingService = {
	async shareText({ title, text }) {
		await navigator.clipboard.writeText(text);
		showToast({ title: "Copied to the clipboard", message: title });
	},
};
