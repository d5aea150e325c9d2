import ErrorStateView from "./ErrorStateView";
import SkeletonGroup from "./SkeletonGroup";

/**
 * Renders the data, error or loading state of query. Cached data takes precedence over an error.
 *
 * @template Data
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult<Data>} props.query
 * @param {import("react").ReactNode} props.skeleton
 * @param {(data: Data) => import("react").ReactNode} props.children
 */
export default function QueryBoundary({ query, skeleton, children }) {
	if (query.data !== undefined) {
		return children(query.data);
	}
	if (query.isError) {
		return <ErrorStateView error={query.error} onRetry={query.refetch} />;
	}
	return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
