import { randomUUID } from "node:crypto";

import { act, waitFor } from "@testing-library/react-native";

import { useRedeemPointsMutation } from "../../src/hooks/useRewards";
import { renderApiHook } from "../support/renderApiHook";

const REDEEM_ROUTE = "POST /rewards/redemptions";
const RESTAURANT_ID = randomUUID();

function renderRedeemMutation() {
	const { api, result } = renderApiHook(() => useRedeemPointsMutation());
	return {
		api,
		async redeemPoints(restaurantId) {
			await act(() => result.current.mutateAsync(restaurantId).catch(() => {}));
			await waitFor(() => expect(result.current.isPending).toBe(false));
		},
		countRedemptionIds: () =>
			new Set(api.getRequests(REDEEM_ROUTE).map(({ body }) => body.id)).size,
	};
}

test.each([
	["reuses its id at the same restaurant", RESTAURANT_ID, 1],
	["has a new id at another restaurant", randomUUID(), 2],
])("a redemption after a lost response %s", async (_, restaurantId, expectedIdCount) => {
	const { api, redeemPoints, countRedemptionIds } = renderRedeemMutation();
	api.disconnectRoute(REDEEM_ROUTE);
	await redeemPoints(RESTAURANT_ID);

	await redeemPoints(restaurantId);

	expect(countRedemptionIds()).toBe(expectedIdCount);
});

test("a redemption after a successful one has a new id", async () => {
	const { redeemPoints, countRedemptionIds } = renderRedeemMutation();
	await redeemPoints(RESTAURANT_ID);

	await redeemPoints(RESTAURANT_ID);

	expect(countRedemptionIds()).toBe(2);
});
