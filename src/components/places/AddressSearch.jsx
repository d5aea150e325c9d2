import { useState } from "react";
import { Keyboard } from "react-native";

import { isAddressSearchable, useAddressSearchQuery } from "../../hooks/usePlaces";
import { useSearchText } from "../../hooks/useSearchText";
import SearchField from "../ui/SearchField";
import AddressSuggestions from "./AddressSuggestions";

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
	const [inputText, setInputText] = useState("");
	const searchQuery = useAddressSearchQuery(useSearchText(inputText), origin);

	function handleSelect(result) {
		Keyboard.dismiss();
		onSelect(result);
	}

	return (
		<>
			<SearchField
				value={inputText}
				onChangeText={setInputText}
				autoComplete="street-address"
				autoCapitalize="words"
				{...textFieldProps}
			/>
			{isAddressSearchable(inputText) ? (
				<AddressSuggestions query={searchQuery} onSelect={handleSelect} />
			) : (
				children
			)}
		</>
	);
}
