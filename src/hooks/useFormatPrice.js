import { useCallback } from "react";

import { formatPrice } from "../utils/formatPrice";
import { useAccountQuery } from "./useAccount";

/** @returns {(amountCents: number) => string} `formatPrice` in the account's currency. */
export function useFormatPrice() {
	const { currency } = useAccountQuery().data;
	return useCallback((amountCents) => formatPrice(amountCents, currency), [currency]);
}
