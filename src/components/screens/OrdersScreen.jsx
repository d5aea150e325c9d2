import { StyleSheet } from "react-native";

import { useActiveOrdersQuery } from "../../hooks/useOrders";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import OrderList from "../order/OrderList";
import OrderListSkeleton from "../order/OrderListSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function OrdersScreen() {
	const styles = useThemedStyles(createStyleSheet);
	const activeOrdersQuery = useActiveOrdersQuery();

	return (
		<Screen title="Orders" headerVariant="large" isScrollable={false}>
			<QueryBoundary
				query={activeOrdersQuery}
				skeleton={<OrderListSkeleton style={styles.skeleton} />}
			>
				{() => <OrderList activeOrdersQuery={activeOrdersQuery} />}
			</QueryBoundary>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		skeleton: { paddingHorizontal: spacing.page, paddingTop: spacing.xl },
	});
}
