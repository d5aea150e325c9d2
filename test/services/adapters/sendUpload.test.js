import { sendUpload } from "../../../src/services/adapters/sendUpload";
import { createApiClient } from "../../../src/services/api/client";
import { useSessionStore } from "../../../src/stores/useSessionStore";
import { buildPickedPhoto } from "../../factories/files";
import { API_URL } from "../../support/api/createInMemoryApi";

let xhr;

/** Uploads through a fake XMLHttpRequest whose `send` runs `onSend`. */
function uploadPhoto(onSend, onProgress) {
	xhr = { open: jest.fn(), setRequestHeader: jest.fn(), upload: {}, send: onSend };
	globalThis.XMLHttpRequest = jest.fn(() => xhr);
	const apiClient = createApiClient({ baseUrl: API_URL, sendUpload });
	return apiClient.uploadFile("PUT", "/photo", { pickedFile: buildPickedPhoto(), onProgress });
}

function sendResponse(status, body) {
	Object.assign(xhr, { status, responseText: JSON.stringify(body) }).onload();
}

test("uploadFile returns the response body", async () => {
	expect(await uploadPhoto(() => sendResponse(200, { id: "1" }))).toEqual({ id: "1" });
});

test("uploadFile sends the file's content in the multipart field file", async () => {
	const onSend = jest.fn(() => sendResponse(200, {}));

	await uploadPhoto(onSend);

	const [body] = onSend.mock.lastCall;
	expect(await body.get("file").text()).toBe("jpeg");
});

test("uploadFile sends the session token", async () => {
	useSessionStore.getState().startSession("session-token");

	await uploadPhoto(() => sendResponse(200, {}));

	expect(xhr.setRequestHeader.mock.calls).toEqual([["authorization", "Bearer session-token"]]);
});

test("uploadFile reports the fraction that has been sent", async () => {
	const onProgress = jest.fn();

	await uploadPhoto(() => {
		xhr.upload.onprogress({ loaded: 50, total: 200 });
		sendResponse(200, {});
	}, onProgress);

	expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
	["invalid_image", () => sendResponse(422, { code: "invalid_image" })],
	["network_unreachable", () => xhr.onerror()],
])("uploadFile throws an ApiError with the code %s", async (code, onSend) => {
	await expect(uploadPhoto(onSend)).rejects.toMatchObject({ name: "ApiError", code });
});
