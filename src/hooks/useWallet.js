import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import {
	createPaymentMethod,
	deletePaymentMethod,
	listPaymentMethods,
	updatePaymentMethod,
} from "../services/api/wallet";
import { walletKeys } from "../services/queryKeys";
import { replacePaymentMethod } from "../utils/paymentMethods";
import { useServices } from "./useServices";

export function usePaymentMethodsQuery() {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: walletKeys.paymentMethods,
		queryFn: () => listPaymentMethods(apiClient),
	});
}

/**
 * Returns a function that sends a card to the vault, and only the vault's token to the API. It is
 * not a mutation, because the query client would cache the card number among the variables.
 * @returns {(card: import("../services/adapters/cardVault").Card, label: string) =>
 *   Promise<import("../services/api/schema").PaymentMethodResponse>}
 */
export function useAddCard() {
	const { apiClient, cardVault } = useServices();
	const queryClient = useQueryClient();
	const lastTokenizationRef = useRef(null);

	// The API saves a token once, so reusing it keeps a retry from saving the card twice.
	async function tokenizeOnce(card) {
		const serializedCard = JSON.stringify(card);
		if (lastTokenizationRef.current?.serializedCard !== serializedCard) {
			lastTokenizationRef.current = { serializedCard, token: await cardVault.tokenize(card) };
		}
		return lastTokenizationRef.current.token;
	}

	return async function addCard(card, label) {
		const paymentMethod = await createPaymentMethod(apiClient, {
			...(await tokenizeOnce(card)),
			expMonth: card.expMonth,
			expYear: card.expYear,
			label,
		});
		await queryClient.invalidateQueries({ queryKey: walletKeys.paymentMethods });
		return paymentMethod;
	};
}

/** Variables: `{label}` or `{isDefault}`. */
export function useUpdatePaymentMethodMutation(paymentMethodId) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		// Serializes the requests, so that the cache and the server agree on the default card.
		scope: { id: "wallet" },
		mutationFn: (changes) => updatePaymentMethod(apiClient, paymentMethodId, changes),
		onSuccess: (updatedMethod) =>
			updateCachedPaymentMethods(queryClient, (paymentMethods) =>
				replacePaymentMethod(paymentMethods, updatedMethod),
			),
	});
}

/** Variables: the card's id. */
export function useDeletePaymentMethodMutation() {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (paymentMethodId) => deletePaymentMethod(apiClient, paymentMethodId),
		onSuccess: (_, paymentMethodId) =>
			updateCachedPaymentMethods(queryClient, (paymentMethods) =>
				paymentMethods.filter(({ id }) => id !== paymentMethodId),
			),
	});
}

async function updateCachedPaymentMethods(queryClient, updateList) {
	// A fetch in flight could overwrite the update with an older list.
	await queryClient.cancelQueries({ queryKey: walletKeys.paymentMethods });
	queryClient.setQueryData(
		walletKeys.paymentMethods,
		(paymentMethods) => paymentMethods && updateList(paymentMethods),
	);
}
