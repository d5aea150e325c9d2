import { QueryClient, useInfiniteQuery } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { FlatList, RefreshControl, Text } from "react-native";

import PagedList from "../../../src/components/ui/PagedList";
import { useToastStore } from "../../../src/stores/useToastStore";

const FIRST_PAGE = { items: [{ id: "1", name: "Ramen" }], nextCursor: "2" };
const LAST_PAGE = { items: [{ id: "2", name: "Udon" }], nextCursor: null };
const REQUEST_ERROR = new Error("request failed");

function MenuItemList({ fetchPage, queryClient }) {
	const query = useInfiniteQuery(
		{
			queryKey: ["menuItems"],
			queryFn: fetchPage,
			initialPageParam: null,
			getNextPageParam: (page) => page.nextCursor,
			retry: false,
			gcTime: Infinity,
		},
		queryClient,
	);
	return (
		<PagedList
			query={query}
			renderItem={({ item }) => <Text>{item.name}</Text>}
			emptyState={<Text>No dishes</Text>}
		/>
	);
}

/** Renders a list whose consecutive requests settle with responses, each a page or an Error. */
function renderPagedList(...responses) {
	async function fetchPage() {
		const response = responses.shift();
		if (response instanceof Error) {
			throw response;
		}
		return response;
	}
	render(<MenuItemList fetchPage={fetchPage} queryClient={new QueryClient()} />);
}

beforeEach(() => jest.useFakeTimers());

test("PagedList shows emptyState for an empty first page", async () => {
	renderPagedList({ items: [], nextCursor: null });

	expect(await screen.findByText("No dishes")).toBeOnTheScreen();
});

test("PagedList loads a failed first page on Try again", async () => {
	renderPagedList(REQUEST_ERROR, FIRST_PAGE);

	fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

	expect(await screen.findByText("Ramen")).toBeOnTheScreen();
});

test("PagedList appends the next page at the end of the list", async () => {
	renderPagedList(FIRST_PAGE, LAST_PAGE);
	await screen.findByText("Ramen");

	fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");

	await waitFor(() => expect(screen.getAllByText(/Ramen|Udon/)).toHaveLength(2));
});

test("PagedList loads a failed next page on Try again", async () => {
	renderPagedList(FIRST_PAGE, REQUEST_ERROR, LAST_PAGE);
	await screen.findByText("Ramen");
	fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");

	fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

	await waitFor(() => expect(screen.getAllByText(/Ramen|Udon/)).toHaveLength(2));
});

test("PagedList reports a failed pull to refresh in a toast", async () => {
	renderPagedList(FIRST_PAGE, REQUEST_ERROR);
	await screen.findByText("Ramen");

	fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

	await waitFor(() => expect(useToastStore.getState().toast?.title).toBe("Couldn't refresh"));
});
