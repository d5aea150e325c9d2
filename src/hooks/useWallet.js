import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createPaymentMethod, listPaymentMethods } from "../services/api/wallet";
import { useServices } from "./useServices";

export const walletKeys = { paymentMethods: ["wallet", "paymentMethods"] };

export function usePaymentMethodsQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: walletKeys.paymentMethods,
		queryFn: () => listPaymentMethods(apiClient),
	});
}

/**
 * Sends the card to the vault, and only the vault's token to the API.
 * Variables: `{number, expMonth, expYear, cvc, label}`, where `number` is digits only.
 */
export function useAddCardMutation() {
	const { apiClient, cardVault } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		async mutationFn({ number, expMonth, expYear, cvc, label }) {
			const cardToken = await cardVault.tokenize({ number, expMonth, expYear, cvc });
			return createPaymentMethod(apiClient, { ...cardToken, expMonth, expYear, label });
		},
		onSuccess: () => queryClient.invalidateQueries({ queryKey: walletKeys.paymentMethods }),
		// The variables hold the card number, so they don't outlive the screen.
		gcTime: 0,
	});
}
