import { useRef } from "react";

import { createPositionResult } from "../../utils/geocodeResults";
import AddressSearch from "./AddressSearch";
import CurrentLocationOption from "./CurrentLocationOption";

/**
 * AddressSearch with the option of the device's position. If that fails, the field gets the focus.
 * It takes the props of AddressSearch.
 */
export default function PlacePicker({ onSelect, children, ...searchProps }) {
	const inputRef = useRef(null);

	return (
		<AddressSearch ref={inputRef} onSelect={onSelect} {...searchProps}>
			<CurrentLocationOption
				onSuccess={(position) => onSelect(createPositionResult(position))}
				onError={() => inputRef.current.focus()}
			/>
			{children}
		</AddressSearch>
	);
}
