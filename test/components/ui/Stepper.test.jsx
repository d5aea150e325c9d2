import { fireEvent, render, screen } from "@testing-library/react-native";

import Stepper from "../../../src/components/ui/Stepper";

test.each([
	["Increase", 10, 15],
	["Decrease", 10, 5],
	["Increase", 18, 20],
	["Decrease", 3, 1],
])("%s changes %i to %i with step=5, min=1 and max=20", (action, value, expectedValue) => {
	const onChange = jest.fn();
	render(<Stepper label="minutes" value={value} step={5} max={20} onChange={onChange} />);

	fireEvent.press(screen.getByRole("button", { name: `${action} minutes` }));

	expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test.each([
	["Decrease", 1],
	["Increase", 20],
])("Stepper disables %s at the limit %i", (action, value) => {
	render(<Stepper label="quantity" value={value} max={20} />);

	expect(screen.getByRole("button", { name: `${action} quantity` })).toBeDisabled();
});

test("Stepper calls onRemove from the decrement button at min", () => {
	const onRemove = jest.fn();
	render(<Stepper label="Ramen" value={1} onRemove={onRemove} />);

	fireEvent.press(screen.getByRole("button", { name: "Remove Ramen" }));

	expect(onRemove).toHaveBeenCalledTimes(1);
});

test("Stepper's buttons report the value to screen readers", () => {
	render(<Stepper label="prep time" value={12} unit="min" onChange={jest.fn()} />);

	expect(screen.getByRole("button", { name: "Increase prep time" })).toHaveAccessibilityValue({
		text: "12 min",
	});
});
