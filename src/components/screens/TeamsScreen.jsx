import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { useActiveRunsQuery } from "../../hooks/useRuns";
import { useTeamsQuery } from "../../hooks/useTeams";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { refetchQueries } from "../../utils/refetchQueries";
import CreateTeamSheet from "../team/CreateTeamSheet";
import TeamCard from "../team/TeamCard";
import TeamListHeader from "../team/TeamListHeader";
import TeamsIntroduction from "../team/TeamsIntroduction";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";

export default function TeamsScreen({ navigation }) {
	const styles = useThemedStyles(createStyleSheet);
	const teamsQuery = useTeamsQuery();
	const activeRunsQuery = useActiveRunsQuery();
	const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);
	const hasTeams = teamsQuery.data?.length > 0;
	const refetch = () => refetchQueries([teamsQuery, activeRunsQuery]);
	const openCreateSheet = () => setIsCreateSheetVisible(true);
	const openJoinTeam = () => navigation.navigate("JoinTeam");

	const firstTeamButtons = (
		<>
			<Button icon="add" label="Create team" onPress={openCreateSheet} />
			<Button
				variant="secondary"
				icon="key-outline"
				label="Join with a code"
				onPress={openJoinTeam}
			/>
		</>
	);
	const addTeamRows = (
		<ListCard>
			<ListRow icon="add-circle-outline" title="Create team" onPress={openCreateSheet} />
			<ListRow icon="key-outline" title="Join with a code" onPress={openJoinTeam} />
		</ListCard>
	);

	return (
		<Screen
			title="Teams"
			headerVariant="large"
			isScrollable={false}
			footer={teamsQuery.data?.length === 0 && firstTeamButtons}
		>
			<FlatList
				data={teamsQuery.data}
				renderItem={({ item }) => <TeamCard team={item} />}
				refreshControl={<QueryRefreshControl query={{ refetch }} />}
				ListHeaderComponent={hasTeams ? <TeamListHeader activeRuns={activeRunsQuery.data} /> : null}
				ListEmptyComponent={
					<QueryBoundary query={teamsQuery} skeleton={<CardListSkeleton cardHeight={140} />}>
						{() => <TeamsIntroduction />}
					</QueryBoundary>
				}
				ListFooterComponent={hasTeams ? addTeamRows : null}
				contentContainerStyle={styles.content}
			/>
			<CreateTeamSheet
				isVisible={isCreateSheetVisible}
				onCreated={(team) => navigation.navigate("Team", { teamId: team.id })}
				onClose={() => setIsCreateSheetVisible(false)}
			/>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
	});
}
