import { useRef } from "react";

import AddressSearch from "./AddressSearch";
import CurrentLocationOption from "./CurrentLocationOption";

// The address is stored, so it must stay true after the user has moved.
const FALLBACK_ADDRESS = "Pinned location";

/**
 * AddressSearch with the option of the device's position. If that fails, the field gets the focus.
 * It takes the props of AddressSearch.
 */
export default function PlacePicker({ onSelect, children, ...searchProps }) {
	const inputRef = useRef(null);

	return (
		<AddressSearch ref={inputRef} onSelect={onSelect} {...searchProps}>
			<CurrentLocationOption
				onSuccess={(result) => onSelect({ ...result, address: result.address || FALLBACK_ADDRESS })}
				onError={() => inputRef.current.focus()}
			/>
			{children}
		</AddressSearch>
	);
}
