import { showToast } from "../../src/stores/useToastStore";

/**
 * Copies text and downloads files, because not every desktop browser has a share sheet.
 * @type {import("../../src/services/adapters/sharingService").SharingService}
 */
export const sharingService = {
	async shareText({ title, text }) {
		await navigator.clipboard.writeText(text);
		showToast({ title: "Copied to the clipboard", message: title });
	},

	async shareFile({ name, mimeType, bytes }) {
		const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
		Object.assign(document.createElement("a"), { href: url, download: name }).click();
		URL.revokeObjectURL(url);
	},
};
