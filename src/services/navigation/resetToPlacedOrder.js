import { navigationRef } from "./navigationRef";

const TAB_ROUTE_NAMES = ["CustomerTabs", "MerchantTabs"];

/**
 * Replaces every screen above the tabs with the order's run or its Order status, so that Back can't
 * return to Checkout.
 */
export function resetToPlacedOrder({ id: orderId, runId }) {
	const route = runId
		? { name: "RunDetail", params: { runId } }
		: { name: "OrderStatus", params: { orderId } };
	const tabRoutes = navigationRef
		.getRootState()
		.routes.filter(({ name }) => TAB_ROUTE_NAMES.includes(name));
	navigationRef.resetRoot({
		index: tabRoutes.length,
		routes: [...tabRoutes, route],
	});
}
