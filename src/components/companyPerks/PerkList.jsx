import { FlatList, StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";

/**
 * A virtualized list over a query that is not paged.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult<object[]>} props.query
 * @param {import("react-native").ListRenderItem} props.renderItem
 * @param {import("react").ReactElement} props.header Shown only if there are items.
 * @param {import("react").ReactNode} props.skeleton
 * @param {import("react").ReactNode} props.emptyState
 */
export default function PerkList({ query, renderItem, header, skeleton, emptyState }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<FlatList
			data={query.data}
			renderItem={renderItem}
			refreshControl={<QueryRefreshControl query={query} />}
			ListHeaderComponent={query.data?.length > 0 ? header : null}
			ListEmptyComponent={
				<QueryBoundary query={query} skeleton={skeleton}>
					{() => emptyState}
				</QueryBoundary>
			}
			contentContainerStyle={styles.content}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
	});
}
