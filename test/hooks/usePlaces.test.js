import { waitFor } from "@testing-library/react-native";

import {
	useAddressSearchQuery,
	useSavedPlacesQuery,
	useSavePlacesMutation,
} from "../../src/hooks/usePlaces";
import { renderApiHook } from "../support/renderApiHook";

test("useAddressSearchQuery sends the trimmed text and the origin", async () => {
	const { api, result } = renderApiHook(() =>
		useAddressSearchQuery(" 415 mission ", { lat: 37.79, lng: -122.4 }),
	);

	await waitFor(() => expect(result.current.isSuccess).toBe(true));

	expect(api.getRequests("GET /geocode")[0].query).toEqual({
		q: "415 mission",
		lat: "37.79",
		lng: "-122.4",
	});
});

test("saving a place refetches the saved places", async () => {
	const home = { kind: "home", address: "1 Market St", lat: 37.794, lng: -122.395 };
	const { result } = renderApiHook(
		() => ({ savedPlaces: useSavedPlacesQuery().data, mutation: useSavePlacesMutation() }),
		{ state: { savedPlaces: [] } },
	);
	await waitFor(() => expect(result.current.savedPlaces).toEqual([]));

	await result.current.mutation.mutateAsync([home]);

	await waitFor(() => expect(result.current.savedPlaces).toMatchObject([home]));
});
