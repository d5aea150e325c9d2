import { QueryClient } from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 300;

export function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			// networkMode "always" makes an offline request fail visibly instead of pausing.
			queries: {
				networkMode: "always",
				staleTime: STALE_TIME_MS,
				refetchOnWindowFocus: "always",
				retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
				retryDelay: RETRY_DELAY_MS,
			},
			mutations: { networkMode: "always" },
		},
	});
}

// A timeout is not retried: the user has already waited for its full length.
function isTransientError(error) {
	return error.code === "network_unreachable" || error.status >= 500;
}

/**
 * Invalidates the queries that match `filters`, or all of them. Invalidation alone would reuse a
 * query's first request, whose response may be out of date or may never arrive.
 * @param {QueryClient} queryClient
 * @param {import("@tanstack/react-query").QueryFilters} [filters]
 */
export async function restartQueries(queryClient, filters) {
	await queryClient.cancelQueries(filters);
	await queryClient.invalidateQueries(filters);
}

/** `useInfiniteQuery` options for a route that returns `{items, nextCursor}`. */
export const CURSOR_PAGINATION = {
	initialPageParam: undefined,
	getNextPageParam: (page) => page.nextCursor,
};
