import { FlatList, StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectEntriesByState } from "../../utils/queueTiming";
import OrderHistoryButton from "../orderHistory/OrderHistoryButton";
import EmptyStateView from "../ui/EmptyStateView";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import QueueEntryCard from "./QueueEntryCard";
import { QUEUE_SECTIONS } from "./queueSections";

/**
 * The entries in one order state. Other props go to each QueueEntryCard.
 *
 * @param {object} props
 * @param {keyof typeof QUEUE_SECTIONS} props.state
 * @param {import("@tanstack/react-query").UseQueryResult} props.queueQuery Its data must be defined.
 * @param {boolean} [props.hasHistoryButton]
 * @param {object} [props.contentStyle]
 */
export default function QueueColumn({
	state,
	queueQuery,
	hasHistoryButton = true,
	contentStyle,
	...cardProps
}) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<FlatList
			data={selectEntriesByState(queueQuery.data, state)}
			renderItem={({ item, index }) => (
				<QueueEntryCard
					entry={item}
					isHighlighted={state === "placed" && index === 0}
					{...cardProps}
				/>
			)}
			refreshControl={<QueryRefreshControl query={queueQuery} />}
			ListEmptyComponent={<EmptyStateView {...QUEUE_SECTIONS[state].emptyState} />}
			ListFooterComponent={hasHistoryButton ? <OrderHistoryButton /> : null}
			contentContainerStyle={[styles.content, contentStyle]}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
	});
}
