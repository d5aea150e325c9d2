import { useDebouncedValue } from "./useDebouncedValue";

export const MAX_SEARCH_TEXT_LENGTH = 100;

/** Returns `inputText` as the debounced `q` parameter of a search. */
export function useSearchText(inputText) {
	// Pasted text can contain tabs and line breaks, which the server refuses.
	return useDebouncedValue(inputText.replace(/\s+/g, " ").trim());
}
