import { useCartStore } from "../stores/useCartStore";

const NO_LINES = [];

/** Returns the lines that the user has chosen for the run `runId` and has not paid for yet. */
export function useRunCartLines(runId) {
	return useCartStore(({ run, lines }) => (run?.id === runId ? lines : NO_LINES));
}
