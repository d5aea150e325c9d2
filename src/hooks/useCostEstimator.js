import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";

import { MAX_AMOUNT_CENTS } from "../utils/priceInput";
import { useDebouncedValue } from "./useDebouncedValue";
import { useCostEstimateQuery } from "./useMealPlans";

export const MAX_BUDGET_CENTS = 10_000_000_000;

/**
 * Estimates the monthly cost of the plan in `planControl`. The head count and the budget are a
 * separate form, whose `control` is returned, so that they never block saving the plan.
 * `estimate` is undefined until it has loaded, and `isStale` while it lags behind the fields.
 *
 * @param {string} companyId
 * @param {import("react-hook-form").Control} planControl
 * @param {number} defaultMemberCount The head count until the user types another.
 */
export function useCostEstimator(companyId, planControl, defaultMemberCount) {
	const { control } = useForm({
		mode: "onChange",
		values: { memberCountText: String(defaultMemberCount), budgetCents: null },
		resetOptions: { keepDirtyValues: true },
	});
	const { memberCountText, budgetCents } = useWatch({ control });
	const amountCents = useWatch({ control: planControl, name: "amountCents" });
	const period = useWatch({ control: planControl, name: "period" });
	const allowedDays = useWatch({ control: planControl, name: "allowedDays" });

	const parameters = useMemo(() => {
		const memberCount = Number(memberCountText);
		if (memberCount === 0 || allowedDays.length === 0) {
			return null;
		}
		return {
			// A budget gets its suggestion even before an amount is typed.
			amountCents: isValidAmount(amountCents, MAX_AMOUNT_CENTS) ? amountCents : 0,
			budgetCents: isValidAmount(budgetCents, MAX_BUDGET_CENTS) ? budgetCents : undefined,
			period,
			allowedDays,
			memberCount,
		};
	}, [allowedDays, amountCents, budgetCents, memberCountText, period]);
	const debouncedParameters = useDebouncedValue(parameters);
	const query = useCostEstimateQuery(companyId, debouncedParameters);

	return {
		control,
		estimate: parameters ? query.data : undefined,
		isStale: parameters !== debouncedParameters || query.isPlaceholderData,
		error: query.error,
		retry: query.refetch,
	};
}

function isValidAmount(amountCents, maxCents) {
	return amountCents > 0 && amountCents <= maxCents;
}
