import { waitFor } from "@testing-library/react-native";

import {
	useAcceptOrderMutation,
	useMarkOrderCollectedMutation,
	useMarkOrderReadyMutation,
	useQueueQuery,
	useRejectOrderMutation,
} from "../../src/hooks/useMerchantQueue";
import { buildQueueEntry } from "../factories/merchantQueue";
import { buildRestaurant } from "../factories/restaurants";
import { renderApiHook } from "../support/renderApiHook";

test.each([
	["accept", useAcceptOrderMutation, { prepMinutes: 12 }, ["accepted"]],
	["reject", useRejectOrderMutation, { reason: "Sold out" }, []],
	["ready", useMarkOrderReadyMutation, {}, ["ready"]],
	["collect", useMarkOrderCollectedMutation, {}, []],
])(
	"the %s transition refetches the queue",
	async (_, useTransitionMutation, variables, expected) => {
		const restaurant = buildRestaurant();
		const entry = buildQueueEntry();
		const { result } = renderApiHook(
			() => ({ queue: useQueueQuery(restaurant.id).data, mutation: useTransitionMutation() }),
			{ state: { queueEntries: [entry] } },
		);
		await waitFor(() => expect(result.current.queue).toHaveLength(1));

		await result.current.mutation.mutateAsync({ orderId: entry.id, ...variables });

		await waitFor(() => expect(result.current.queue.map(({ state }) => state)).toEqual(expected));
	},
);
