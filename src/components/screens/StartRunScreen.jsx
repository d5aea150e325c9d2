import { useRestaurantQuery } from "../../hooks/useRestaurants";
import { useTeamsQuery } from "../../hooks/useTeams";
import StartRunForm from "../startRun/StartRunForm";
import FormSkeleton from "../ui/FormSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

export default function StartRunScreen({ route }) {
	const { teamId, restaurantId } = route.params ?? {};
	const teamsQuery = useTeamsQuery();
	const restaurantQuery = useRestaurantQuery(restaurantId);
	const requiredQueries = restaurantId ? [restaurantQuery, teamsQuery] : [teamsQuery];
	const pendingQuery = requiredQueries.find((query) => !query.data);

	if (pendingQuery) {
		return (
			<Screen title="Start a run">
				<QueryBoundary query={pendingQuery} skeleton={<FormSkeleton />} />
			</Screen>
		);
	}
	return (
		<StartRunForm
			teams={teamsQuery.data}
			initialTeamId={teamId}
			initialRestaurant={restaurantQuery.data}
		/>
	);
}
