export const PREVIEW_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const PAGE_LOAD_TIMEOUT_MS = 60_000;
