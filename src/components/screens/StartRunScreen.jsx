import { useRestaurantQuery } from "../../hooks/useRestaurants";
import { useTeamsQuery } from "../../hooks/useTeams";
import ScreenSkeleton from "../team/ScreenSkeleton";
import StartRunForm from "../team/StartRunForm";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function StartRunScreen({ route }) {
	const { teamId, restaurantId } = route.params ?? {};
	const teamsQuery = useTeamsQuery();

	function renderForm(restaurant) {
		if (!teamsQuery.data) {
			return <PendingScreen query={teamsQuery} />;
		}
		return (
			<StartRunForm teams={teamsQuery.data} initialTeamId={teamId} initialRestaurant={restaurant} />
		);
	}

	return restaurantId ? (
		<RestaurantLoader restaurantId={restaurantId}>{renderForm}</RestaurantLoader>
	) : (
		renderForm()
	);
}

function RestaurantLoader({ restaurantId, children }) {
	const restaurantQuery = useRestaurantQuery(restaurantId);

	return restaurantQuery.data ? (
		children(restaurantQuery.data)
	) : (
		<PendingScreen query={restaurantQuery} />
	);
}

/** Renders the loading or error state of `query`. */
function PendingScreen({ query }) {
	return (
		<Screen title="Start a run" isScrollable={false}>
			<QueryBoundary query={query} skeleton={<ScreenSkeleton />}>
				{() => null}
			</QueryBoundary>
		</Screen>
	);
}
