import Constants from "expo-constants";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

import { useAppTheme } from "../../hooks/useAppTheme";
import { calculateMapRegion } from "../../utils/mapRegion";
import { getMapColors } from "../map/mapColors";
import OriginDot from "../map/OriginDot";
import PinMarker from "./PinMarker";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Android always uses Google Maps. An iOS build without a key lacks its SDK and uses Apple Maps.
const PROVIDER = Constants.expoConfig.extra?.hasIosGoogleMapsKey ? PROVIDER_GOOGLE : undefined;

/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} label For screen readers.
 * @property {string} illustration
 * @property {boolean} [isSelected]
 *
 * @typedef {object} MapViewProps The map fits all points, and needs a marker or `origin`.
 * @property {MapMarker[]} markers
 * @property {{lat: number, lng: number}} [origin]
 * @property {(markerId: string) => void} [onMarkerPress]
 * @property {(point: {lat: number, lng: number}) => void} [onMapPress]
 * @property {boolean} [isInteractive] If false, touches pass through to the parent.
 * @property {object} style Gives the map its size.
 */

/** @param {MapViewProps} props */
export default function MapView(props) {
	const { isDark } = useAppTheme();
	// On Android, react-native-maps loses track of a marker that is inserted or reordered, and doesn't
	// redraw one whose colors change. The key replaces the map in both cases.
	const key = [isDark, ...props.markers.map(({ id }) => id)].join();

	return <MapInstance key={key} isDark={isDark} {...props} />;
}

function MapInstance({
	markers,
	origin,
	onMarkerPress,
	onMapPress,
	isInteractive = true,
	isDark,
	style,
}) {
	const mapRef = useRef(null);
	const [isReady, setIsReady] = useState(false);
	const googleMapStyle = useMemo(() => createGoogleMapStyle(getMapColors(isDark)), [isDark]);
	const region = calculateMapRegion(origin ? [origin, ...markers] : markers);
	const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
	const selectedMarker = markers.find(({ isSelected }) => isSelected);

	// Depends on the numbers, so that selecting a marker doesn't undo the user's pan and zoom.
	useEffect(() => {
		if (isReady) {
			mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
		}
	}, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

	function handleMapPress({ nativeEvent: { action, coordinate } }) {
		// A press on a marker also bubbles to the map.
		if (action !== "marker-press") {
			onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
		}
	}

	function getPinProps(marker) {
		return {
			accessibilityLabel: marker.label,
			anchor: CENTER_ANCHOR,
			coordinate: toLatLng(marker),
			illustration: marker.illustration,
			onPress: () => onMarkerPress?.(marker.id),
		};
	}

	return (
		<View style={[style, { pointerEvents: isInteractive ? "auto" : "none" }]}>
			<NativeMapView
				ref={mapRef}
				provider={PROVIDER}
				initialRegion={region}
				customMapStyle={googleMapStyle}
				userInterfaceStyle={isDark ? "dark" : "light"}
				moveOnMarkerPress={false}
				pitchEnabled={false}
				rotateEnabled={false}
				toolbarEnabled={false}
				onPress={handleMapPress}
				onPoiClick={handleMapPress}
				onMapReady={() => setIsReady(true)}
				style={StyleSheet.absoluteFill}
			>
				{origin ? (
					<Marker coordinate={toLatLng(origin)} anchor={CENTER_ANCHOR}>
						<OriginDot />
					</Marker>
				) : null}
				{markers.map((marker) => (
					<PinMarker key={marker.id} zIndex={1} {...getPinProps(marker)} />
				))}
				{/* A separate marker, because changing a marker's zIndex reorders it. */}
				{selectedMarker && <PinMarker isSelected zIndex={2} {...getPinProps(selectedMarker)} />}
			</NativeMapView>
		</View>
	);
}

function toLatLng({ lat, lng }) {
	return { latitude: lat, longitude: lng };
}

function createGoogleMapStyle({ land, road, park, water, label }) {
	return [
		{ elementType: "geometry", stylers: [{ color: land }] },
		{ elementType: "labels.icon", stylers: [{ visibility: "off" }] },
		{ elementType: "labels.text.fill", stylers: [{ color: label }] },
		{ elementType: "labels.text.stroke", stylers: [{ color: land }] },
		{ featureType: "poi.business", stylers: [{ visibility: "off" }] },
		{ featureType: "poi.park", elementType: "geometry", stylers: [{ color: park }] },
		{ featureType: "road", elementType: "geometry", stylers: [{ color: road }] },
		{ featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
	];
}
