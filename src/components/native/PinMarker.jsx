import { useRef } from "react";
import { Platform } from "react-native";
import { Marker } from "react-native-maps";

import MapPin from "../map/MapPin";

/**
 * A MapPin on the native map. Other props go to Marker.
 * @param {{illustration: string, isSelected?: boolean}} props
 */
export default function PinMarker({ illustration, isSelected, ...markerProps }) {
	const markerRef = useRef(null);

	// Android shows a snapshot of the pin, which it can take before the illustration has loaded.
	function updateSnapshot() {
		if (Platform.OS === "android") {
			markerRef.current?.redraw();
		}
	}

	return (
		<Marker ref={markerRef} {...markerProps}>
			<MapPin illustration={illustration} isSelected={isSelected} onDisplay={updateSnapshot} />
		</Marker>
	);
}
