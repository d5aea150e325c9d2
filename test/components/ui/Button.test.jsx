import { fireEvent, render, screen } from "@testing-library/react-native";

import Button from "../../../src/components/ui/Button";

test.each([
	["enabled", 1, {}],
	["disabled", 0, { disabled: true }],
	["loading", 0, { isLoading: true }],
])("a press while Button is %s calls onPress %i times", (_state, expectedCallCount, props) => {
	const onPress = jest.fn();
	render(<Button label="Pay" onPress={onPress} {...props} />);

	fireEvent.press(screen.getByRole("button", { name: "Pay" }));

	expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test("Button is busy for screen readers while loading", () => {
	render(<Button label="Pay" isLoading />);

	expect(screen.getByRole("button", { name: "Pay" })).toBeBusy();
});

test("Button includes trailingLabel in its accessible name", () => {
	render(<Button label="Add to cart" trailingLabel="$19.00" />);

	expect(screen.getByRole("button")).toHaveAccessibleName("Add to cart, $19.00");
});
