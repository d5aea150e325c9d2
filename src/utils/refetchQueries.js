/** Refetches `queries` in parallel. Returns the first failed result, or else the first result. */
export async function refetchQueries(queries) {
	const results = await Promise.all(queries.map((query) => query.refetch()));
	return results.find((result) => result.isError) ?? results[0];
}
