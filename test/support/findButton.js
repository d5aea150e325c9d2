import { screen } from "@testing-library/react-native";

export function findButton(name) {
	return screen.findByRole("button", { name });
}
