import { useRestaurantQuery } from "../../hooks/useRestaurants";
import { useTeamsQuery } from "../../hooks/useTeams";
import StartRunForm from "../startRun/StartRunForm";
import FormSkeleton from "../ui/FormSkeleton";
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
		<Screen title="Start a run">
			<QueryBoundary query={query} skeleton={<FormSkeleton />}>
				{() => null}
			</QueryBoundary>
		</Screen>
	);
}
