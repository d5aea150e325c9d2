import { render, screen } from "@testing-library/react-native";

import CuisineGrid from "../../../src/components/discovery/CuisineGrid";

test("CuisineGrid at maxSelectedCount disables only the unselected cuisines", () => {
	render(
		<CuisineGrid selectedIds={["sushi", "pizza"]} maxSelectedCount={2} onSelect={jest.fn()} />,
	);

	expect(screen.getByRole("checkbox", { name: "Coffee" })).toBeDisabled();
	expect(screen.getByRole("checkbox", { name: "Sushi" })).toBeEnabled();
});

test("CuisineGrid with a single selection keeps the other cuisines enabled", () => {
	render(<CuisineGrid selectedIds={["sushi"]} onSelect={jest.fn()} />);

	expect(screen.getByRole("radio", { name: "Coffee" })).toBeEnabled();
});
