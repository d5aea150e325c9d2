import { fireEvent, render, screen } from "@testing-library/react-native";
import NativeMapView from "react-native-maps";

import MapView from "../../../src/components/native/MapView";

jest.mock("react-native-maps", () => ({
	__esModule: true,
	default: "NativeMapView",
	Marker: "Marker",
}));

const MARKER = { id: "kumo", lat: 38, lng: -122, label: "Kumo", illustration: "steaming-bowl" };

test("centers between the markers and the origin", () => {
	render(<MapView markers={[MARKER]} origin={{ lat: 37, lng: -121 }} />);

	expect(screen.UNSAFE_getByType(NativeMapView).props.initialRegion).toMatchObject({
		latitude: 37.5,
		longitude: -121.5,
	});
});

test("calls onMarkerPress with the pressed marker's id", () => {
	const onMarkerPress = jest.fn();
	render(<MapView markers={[MARKER]} onMarkerPress={onMarkerPress} />);

	fireEvent.press(screen.getByLabelText("Kumo"));

	expect(onMarkerPress).toHaveBeenCalledWith("kumo");
});

test("calls onMapPress with the pressed point", () => {
	const onMapPress = jest.fn();
	render(<MapView markers={[MARKER]} onMapPress={onMapPress} />);

	fireEvent.press(screen.UNSAFE_getByType(NativeMapView), {
		nativeEvent: { coordinate: { latitude: 37, longitude: -121 } },
	});

	expect(onMapPress).toHaveBeenCalledWith({ lat: 37, lng: -121 });
});
