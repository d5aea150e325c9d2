import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Platform } from "react-native";
import NativeMapView, { Marker } from "react-native-maps";

import MapView from "../../../src/components/native/MapView";
import { usePreferencesStore } from "../../../src/stores/usePreferencesStore";

jest.mock("react-native-maps", () => ({
	__esModule: true,
	default: "NativeMapView",
	Marker: "Marker",
}));

const MARKER = { id: "kumo", lat: 38, lng: -122, label: "Kumo", illustration: "steaming-bowl" };
const OTHER_MARKER = { id: "forno", lat: 39, lng: -122, label: "Forno", illustration: "pizza" };

function getNativeMap() {
	return screen.UNSAFE_getByType(NativeMapView);
}

test("MapView centers between the markers and the origin", () => {
	render(<MapView markers={[MARKER]} origin={{ lat: 37, lng: -121 }} />);

	expect(getNativeMap().props.initialRegion).toMatchObject({
		latitude: 37.5,
		longitude: -121.5,
	});
});

test("MapView calls onMarkerPress with the pressed marker's id", () => {
	const onMarkerPress = jest.fn();
	render(<MapView markers={[MARKER]} onMarkerPress={onMarkerPress} />);

	fireEvent.press(screen.getByLabelText("Kumo"));

	expect(onMarkerPress).toHaveBeenCalledWith("kumo");
});

test("MapView calls onMapPress with the pressed point", () => {
	const onMapPress = jest.fn();
	render(<MapView markers={[MARKER]} onMapPress={onMapPress} />);

	fireEvent.press(getNativeMap(), {
		nativeEvent: { coordinate: { latitude: 37, longitude: -121 } },
	});

	expect(onMapPress).toHaveBeenCalledWith({ lat: 37, lng: -121 });
});

test("MapView shows the selection with an added marker, and keeps the others' zIndex", () => {
	render(<MapView markers={[{ ...MARKER, isSelected: true }, OTHER_MARKER]} />);

	expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props)).toMatchObject([
		{ accessibilityLabel: "Kumo", zIndex: 1 },
		{ accessibilityLabel: "Forno", zIndex: 1 },
		{ accessibilityLabel: "Kumo", zIndex: 2 },
	]);
});

test.each([
	["keeps", "the selection changes", [{ ...MARKER, isSelected: true }], true],
	["replaces", "a marker is inserted", [OTHER_MARKER, MARKER], false],
])("MapView %s the native map when %s", (_result, _condition, nextMarkers, expectedIsSame) => {
	render(<MapView markers={[MARKER]} />);
	const initialMap = getNativeMap();

	screen.rerender(<MapView markers={nextMarkers} />);

	expect(getNativeMap() === initialMap).toBe(expectedIsSame);
});

test("MapView replaces the native map when the theme changes", async () => {
	render(<MapView markers={[MARKER]} />);
	const initialMap = getNativeMap();

	await act(async () => usePreferencesStore.getState().setThemePreference("dark"));

	expect(getNativeMap() === initialMap).toBe(false);
});

test("MapView redraws a marker after its illustration is displayed, on Android only", () => {
	const redraw = jest.fn();
	render(<MapView markers={[MARKER]} />, { createNodeMock: () => ({ redraw }) });

	screen.UNSAFE_getByType(Image).props.onDisplay();

	expect(redraw).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
