import { useState } from "react";
import { Keyboard } from "react-native";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { isAddressSearchable, useAddressSearchQuery } from "../../hooks/usePlaces";
import TextField from "../ui/TextField";
import AddressSuggestions from "./AddressSuggestions";

const MAX_SEARCH_TEXT_LENGTH = 100;

/**
 * An address field with suggestions below it, as siblings for a container with a gap. Other props
 * go to TextField.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {(result: import("../../services/api/schema").GeocodeResult) => void} props.onSelect
 * @param {{lat: number, lng: number}} [props.origin] Suggestions near it rank first.
 * @param {import("react").ReactNode} [props.children] Shown until there is text to search for.
 */
export default function AddressSearch({ onSelect, origin, children, ...textFieldProps }) {
	const [searchText, setSearchText] = useState("");
	const searchQuery = useAddressSearchQuery(useDebouncedValue(searchText), origin);

	function handleSelect(result) {
		Keyboard.dismiss();
		onSelect(result);
	}

	return (
		<>
			<TextField
				value={searchText}
				onChangeText={setSearchText}
				icon="search"
				isLabelHidden
				isClearable
				maxLength={MAX_SEARCH_TEXT_LENGTH}
				autoComplete="street-address"
				autoCapitalize="words"
				autoCorrect={false}
				enterKeyHint="search"
				{...textFieldProps}
			/>
			{isAddressSearchable(searchText) ? (
				<AddressSuggestions query={searchQuery} onSelect={handleSelect} />
			) : (
				children
			)}
		</>
	);
}
