import { MAX_SEARCH_TEXT_LENGTH } from "../../hooks/useSearchText";
import TextField from "./TextField";

/** A TextField for search text, with its label as the placeholder. Other props go to TextField. */
export default function SearchField(textFieldProps) {
	return (
		<TextField
			icon="search"
			isLabelHidden
			isClearable
			maxLength={MAX_SEARCH_TEXT_LENGTH}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			enterKeyHint="search"
			{...textFieldProps}
		/>
	);
}
