import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import QueryBoundary from "../../../src/components/ui/QueryBoundary";

function renderQueryBoundary(query) {
	render(
		<QueryBoundary query={query} skeleton={null}>
			{(name) => <Text>{name}</Text>}
		</QueryBoundary>,
	);
}

test("QueryBoundary shows the loading state while there is no data", () => {
	renderQueryBoundary({ data: undefined, isError: false });

	expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("QueryBoundary shows cached data after a failed refetch", () => {
	renderQueryBoundary({ data: "Ramen", isError: true, error: new Error("request failed") });

	expect(screen.getByText("Ramen")).toBeOnTheScreen();
});

test("QueryBoundary refetches a failed query on Try again", () => {
	const refetch = jest.fn();
	renderQueryBoundary({ isError: true, error: new Error("request failed"), refetch });

	fireEvent.press(screen.getByRole("button", { name: "Try again" }));

	expect(refetch).toHaveBeenCalledWith();
});
