import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import MapPin, { MAP_PIN_SIZE } from "../../src/components/map/MapPin";
import OriginDot from "../../src/components/map/OriginDot";
import { calculateMapRegion } from "../../src/utils/mapRegion";
import { projectPoint, unprojectPoint } from "./projectPoint";
import StreetGrid from "./StreetGrid";

/**
 * Replaces react-native-maps in the browser: drawn streets, with pins at true relative positions.
 * @param {import("../../src/components/native/MapView").MapViewProps} props
 */
export default function MapView({
	markers,
	origin,
	onMarkerPress,
	onMapPress,
	isInteractive = true,
	style,
}) {
	const [size, setSize] = useState({ width: 0, height: 0 });
	const region = calculateMapRegion(origin ? [origin, ...markers] : markers);

	return (
		<View
			onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
			style={[styles.map, style, { pointerEvents: isInteractive ? "auto" : "none" }]}
		>
			<StreetGrid width={size.width} height={size.height} />
			{onMapPress ? (
				<Pressable
					aria-label="Map"
					onPress={({ nativeEvent: { offsetX, offsetY } }) =>
						onMapPress(unprojectPoint({ left: offsetX, top: offsetY }, region, size))
					}
					style={StyleSheet.absoluteFill}
				/>
			) : null}
			{origin ? (
				<View style={[styles.marker, projectPoint(origin, region, size)]}>
					<OriginDot />
				</View>
			) : null}
			{markers.map((marker) => (
				<Pressable
					key={marker.id}
					role="button"
					aria-label={marker.label}
					aria-selected={marker.isSelected}
					onPress={() => onMarkerPress?.(marker.id)}
					style={[
						styles.marker,
						marker.isSelected && styles.selectedMarker,
						projectPoint(marker, region, size),
					]}
				>
					<MapPin illustration={marker.illustration} isSelected={marker.isSelected} />
				</Pressable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	map: { overflow: "hidden" },
	marker: {
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
		width: MAP_PIN_SIZE,
		height: MAP_PIN_SIZE,
		margin: -MAP_PIN_SIZE / 2,
	},
	selectedMarker: { zIndex: 1 },
});
