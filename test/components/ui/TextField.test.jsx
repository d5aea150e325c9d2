import { fireEvent, render, screen } from "@testing-library/react-native";

import TextField from "../../../src/components/ui/TextField";

test("TextField counts the length of value against maxLength", () => {
	render(<TextField label="Note" value="No ice" maxLength={140} hasCounter />);

	expect(screen.getByText("6/140")).toBeOnTheScreen();
});

test("TextField's clear button passes an empty string to onChangeText", () => {
	const onChangeText = jest.fn();
	render(<TextField label="Search" value="ramen" onChangeText={onChangeText} isClearable />);

	fireEvent.press(screen.getByRole("button", { name: "Clear text" }));

	expect(onChangeText).toHaveBeenCalledWith("");
});
