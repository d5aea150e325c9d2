import { useMemo } from "react";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Banner from "./Banner";
import QueryBoundary from "./QueryBoundary";
import QueryRefreshControl from "./QueryRefreshControl";

/**
 * A virtualized list over an infinite query, with page margins and a gap between items.
 * Other props go to FlatList, which keys items by id.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseInfiniteQueryResult} props.query Its pages are
 *   `{ items, nextCursor }`.
 * @param {import("react-native").ListRenderItem} props.renderItem
 * @param {import("react").ReactNode} props.skeleton
 * @param {import("react").ReactNode} props.emptyState
 */
export default function PagedList({
	query,
	skeleton,
	emptyState,
	contentContainerStyle,
	...listProps
}) {
	const styles = useThemedStyles(createStyleSheet);
	const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
	const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

	return (
		<FlatList
			data={items}
			keyboardShouldPersistTaps="handled"
			onEndReached={canFetchNextPage ? () => query.fetchNextPage() : undefined}
			onEndReachedThreshold={1}
			refreshControl={<QueryRefreshControl query={query} />}
			ListEmptyComponent={
				<QueryBoundary query={query} skeleton={skeleton}>
					{() => emptyState}
				</QueryBoundary>
			}
			ListFooterComponent={<NextPageStatus query={query} />}
			contentContainerStyle={[styles.content, contentContainerStyle]}
			{...listProps}
		/>
	);
}

function NextPageStatus({ query }) {
	const { colors } = useAppTheme();

	if (query.isFetchingNextPage) {
		return <ActivityIndicator aria-label="Loading more" color={colors.accent} />;
	}
	if (query.isFetchNextPageError) {
		return (
			<Banner
				tone="danger"
				message={getErrorMessage(query.error)}
				actionLabel="Try again"
				onAction={query.fetchNextPage}
			/>
		);
	}
	return null;
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: {
			flexGrow: 1,
			gap: spacing.md,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.sm,
		},
	});
}
