import { navigationRef } from "./navigationRef";

/** Opens Order status from outside a screen. */
export function openOrder(orderId) {
	navigationRef.navigate("OrderStatus", { orderId });
}
