import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { usePastOrdersQuery } from "../../hooks/useOrders";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { refetchQueries } from "../../utils/refetchQueries";
import { MINUTE_MS } from "../../utils/time";
import EmptyStateView from "../ui/EmptyStateView";
import PagedList from "../ui/PagedList";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import SectionHeader from "../ui/SectionHeader";
import ActiveOrderCard from "./ActiveOrderCard";
import OrderListSkeleton from "./OrderListSkeleton";
import PastOrderCard from "./PastOrderCard";

/**
 * The active orders, followed by the pages of past orders.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult} props.activeOrdersQuery Must have data.
 */
export default function OrderList({ activeOrdersQuery }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const now = useNow(MINUTE_MS);
	const pastOrdersQuery = usePastOrdersQuery();
	const hasActiveOrders = activeOrdersQuery.data.length > 0;
	const hasPastOrders = pastOrdersQuery.data?.pages[0].items.length > 0;
	const refetch = () => refetchQueries([activeOrdersQuery, pastOrdersQuery]);

	return (
		<PagedList
			testID="order-list"
			query={pastOrdersQuery}
			renderItem={({ item }) => <PastOrderCard order={item} now={now} />}
			refreshControl={<QueryRefreshControl query={{ refetch }} />}
			ListHeaderComponent={
				<View style={styles.header}>
					{hasActiveOrders && <SectionHeader title="In progress" />}
					{activeOrdersQuery.data.map((order) => (
						<ActiveOrderCard key={order.id} order={order} />
					))}
					{hasPastOrders && <SectionHeader title="Past orders" />}
				</View>
			}
			skeleton={<OrderListSkeleton />}
			emptyState={
				!hasActiveOrders && (
					<EmptyStateView
						illustration="takeout-box"
						title="No orders yet"
						message="Order ahead from a place nearby, and follow it here."
						actionLabel="Find something to eat"
						onAction={() => navigation.navigate("Home")}
					/>
				)
			}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.md },
	});
}
