import { FlatList, StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import ActionBar from "../company/ActionBar";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";

/**
 * A virtualized list over a query that is not paged.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult<object[]>} props.query
 * @param {import("react-native").ListRenderItem} props.renderItem
 * @param {import("react").ReactElement} props.action Shown under the list if there are items.
 * @param {import("react").ReactNode} props.skeleton
 * @param {import("react").ReactNode} props.emptyState
 */
export default function PerkList({ query, renderItem, action, skeleton, emptyState }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<>
			<FlatList
				data={query.data}
				renderItem={renderItem}
				refreshControl={<QueryRefreshControl query={query} />}
				ListEmptyComponent={
					<QueryBoundary query={query} skeleton={skeleton}>
						{() => emptyState}
					</QueryBoundary>
				}
				contentContainerStyle={styles.content}
			/>
			{query.data?.length > 0 && <ActionBar>{action}</ActionBar>}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
	});
}
