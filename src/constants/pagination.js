/** The largest `limit` that the API's list routes accept. */
export const MAX_PAGE_SIZE = 100;
