import { fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Text } from "react-native";

import Photo from "../../../src/components/ui/Photo";

const PHOTO_URI = "http://127.0.0.1/media/cover.webp";
const fallback = <Text>Fallback</Text>;

test("Photo renders fallback without a uri", () => {
	render(<Photo uri={null} fallback={fallback} />);

	expect(screen.getByText("Fallback")).toBeOnTheScreen();
});

test("Photo renders fallback after the image fails to load", () => {
	render(<Photo uri={PHOTO_URI} fallback={fallback} />);

	fireEvent(screen.UNSAFE_getByType(Image), "error");

	expect(screen.getByText("Fallback")).toBeOnTheScreen();
});
