import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";

import { listRestaurantOrders, refundOrder } from "../services/api/orderHistory";
import { CURSOR_PAGINATION } from "../services/queryClient";
import { queueKeys } from "../services/queryKeys";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useServices } from "./useServices";

/**
 * @param {string} restaurantId
 * @param {string} [pickupCode] A complete code. Without it, every order is listed.
 */
export function useOrderHistoryQuery(restaurantId, pickupCode) {
	const { apiClient } = useServices();
	return useInfiniteQuery({
		...CURSOR_PAGINATION,
		queryKey: ["orderHistory", restaurantId, pickupCode],
		queryFn: ({ pageParam }) =>
			listRestaurantOrders(apiClient, restaurantId, { pickupCode, cursor: pageParam }),
		meta: { invalidatedBy: [{ type: "queue", id: restaurantId }] },
	});
}

/** Variables: `{orderId}`, of an accepted order. */
export function useRefundOrderMutation(restaurantId) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationKey: queueKeys.transition("refund"),
		async mutationFn({ orderId }) {
			try {
				await refundOrder(apiClient, orderId);
			} catch (error) {
				// For an accepted order this code means already refunded, as after a lost response.
				if (error.code !== "invalid_order_transition") {
					throw error;
				}
			}
		},
		// The server publishes the same event, but the WebSocket may be disconnected.
		onSuccess: () => invalidateQueriesForEvent(queryClient, { type: "queue", id: restaurantId }),
	});
}
