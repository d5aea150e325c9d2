/** Opens the browser's file chooser. Resolves with the File, or with null if the user cancels. */
export function pickBrowserFile(accept) {
	const input = Object.assign(document.createElement("input"), { type: "file", accept });
	return new Promise((resolve) => {
		input.onchange = () => resolve(input.files[0]);
		input.oncancel = () => resolve(null);
		input.click();
	});
}
