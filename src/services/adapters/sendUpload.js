/** @typedef {Blob | {uri: string, name: string, type: string}} FormDataFile */

/**
 * Sends `request` with `body` through XMLHttpRequest, because fetch reports no upload progress.
 * Like fetch, it rejects only if no response arrives.
 * @param {Request} request
 * @param {FormData} body
 * @param {(fraction: number) => void} [onProgress] Called with values from 0 to 1.
 * @returns {Promise<Response>}
 */
export function sendUpload(request, body, onProgress) {
	return new Promise((resolve, reject) => {
		const xhr = new XMLHttpRequest();
		xhr.open(request.method, request.url);
		request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
		xhr.upload.onprogress = ({ loaded, total }) => {
			if (total > 0) {
				onProgress?.(loaded / total);
			}
		};
		xhr.onload = () => resolve(new Response(xhr.responseText || null, { status: xhr.status }));
		xhr.onerror = () => reject(new Error("network error during upload"));
		xhr.onabort = () => reject(new Error("upload aborted"));
		xhr.ontimeout = () => reject(new Error("upload timed out"));
		request.signal.addEventListener("abort", () => xhr.abort());
		xhr.send(body);
	});
}
