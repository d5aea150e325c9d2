import { fireEvent, render, screen } from "@testing-library/react-native";

import SegmentedControl from "../../../src/components/ui/SegmentedControl";

const OPTIONS = [
	{ value: "home", label: "Home" },
	{ value: "work", label: "Work" },
];

test("SegmentedControl marks only the segment for value as selected", () => {
	render(<SegmentedControl label="Place" options={OPTIONS} value="work" />);

	expect(screen.getByRole("tab", { selected: true })).toHaveTextContent("Work");
});

test("SegmentedControl passes the pressed segment's value to onChange", () => {
	const onChange = jest.fn();
	render(<SegmentedControl label="Place" options={OPTIONS} value="work" onChange={onChange} />);

	fireEvent.press(screen.getByRole("tab", { name: "Home" }));

	expect(onChange).toHaveBeenCalledWith("home");
});
