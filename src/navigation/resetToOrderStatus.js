import { navigationRef } from "./navigationRef";
import { CUSTOMER_TABS_ROUTE } from "./routes/customerTabs";
import { MERCHANT_TABS_ROUTE } from "./routes/merchantTabs";

const TAB_ROUTE_NAMES = [CUSTOMER_TABS_ROUTE.name, MERCHANT_TABS_ROUTE.name];

/** Replaces every screen above the tabs with Order status, so that Back can't return to Checkout. */
export function resetToOrderStatus(orderId) {
	const tabRoutes = navigationRef
		.getRootState()
		.routes.filter(({ name }) => TAB_ROUTE_NAMES.includes(name));
	navigationRef.resetRoot({
		index: tabRoutes.length,
		routes: [...tabRoutes, { name: "OrderStatus", params: { orderId } }],
	});
}
