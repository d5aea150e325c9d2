import { FILE_TRANSFER_TIMEOUT_MS } from "./sendRequest";

/**
 * Returns the request options that send `pickedFile` as the multipart field `file`.
 * @param {import("../adapters/fileService").PickedFile} pickedFile
 */
export function buildUploadOptions(pickedFile) {
	const body = new FormData();
	body.append("file", pickedFile.file);
	return { body, timeoutMs: FILE_TRANSFER_TIMEOUT_MS };
}
