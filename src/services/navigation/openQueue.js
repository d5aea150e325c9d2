import { navigationRef } from "./navigationRef";

/** Opens the new orders of the current restaurant from any screen. */
export function openQueue() {
	navigationRef.navigate(
		"MerchantTabs",
		{ screen: "MerchantQueue", params: { orderState: "placed" } },
		{ pop: true },
	);
}
