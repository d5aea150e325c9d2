/** Thrown by a route handler to answer with the API's error body. */
export class HttpError extends Error {
	constructor({ status, code, details = {} }) {
		super(`in-memory API answered ${status} ${code}`);
		this.status = status;
		this.code = code;
		this.details = details;
	}
}

/** Thrown by a route handler to make `fetch` reject, as it does without a connection. */
export class NetworkError extends Error {}

export function getRecordById(records, id) {
	const record = records.find((candidate) => candidate.id === id);
	if (!record) {
		throw new HttpError({ status: 404, code: "not_found" });
	}
	return record;
}

/** Returns one page of `records`. The cursor is an offset. */
export function createPage(records, { cursor = 0, limit = 20 }) {
	const endIndex = Number(cursor) + Number(limit);
	return {
		items: records.slice(Number(cursor), endIndex),
		nextCursor: endIndex < records.length ? String(endIndex) : null,
	};
}

/** Returns all `records` in the shape of a list that is not paged. */
export function createList(records) {
	return { items: records, nextCursor: null };
}
