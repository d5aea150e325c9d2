import { useMutation } from "@tanstack/react-query";

import { useServices } from "./useServices";

/** Resolves to `{lat, lng}`. `error.code` is `location_refused` or `location_unavailable`. */
export function useCurrentPositionMutation() {
	const { locationService } = useServices();
	return useMutation({ mutationFn: () => locationService.getCurrentPosition() });
}
