import { useMutation } from "@tanstack/react-query";

import { getReceipt, mailReceipt } from "../services/api/orders";
import { useServices } from "./useServices";

/** Opens the share sheet with the text that the server also mails. Variables: the order's id. */
export function useShareReceiptMutation() {
	const { apiClient, sharingService } = useServices();
	return useMutation({
		mutationFn: async (orderId) => sharingService.shareText(await getReceipt(apiClient, orderId)),
	});
}

/** Variables: the order's id. */
export function useMailReceiptMutation() {
	const { apiClient } = useServices();
	return useMutation({ mutationFn: (orderId) => mailReceipt(apiClient, orderId) });
}
