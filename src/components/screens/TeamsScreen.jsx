import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useTeamsQuery } from "../../hooks/useTeams";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import CreateTeamSheet from "../team/CreateTeamSheet";
import TeamCard from "../team/TeamCard";
import TeamListHeader from "../team/TeamListHeader";
import TeamsIntroduction from "../team/TeamsIntroduction";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";

export default function TeamsScreen({ navigation }) {
	const styles = useThemedStyles(createStyleSheet);
	const teamsQuery = useTeamsQuery();
	const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);
	const hasTeams = teamsQuery.data?.length > 0;

	const teamActions = (
		<View style={styles.actions}>
			<Button
				variant={hasTeams ? "secondary" : "primary"}
				icon="add"
				label="Create team"
				requiresConnection
				onPress={() => setIsCreateSheetVisible(true)}
			/>
			<Button
				variant="secondary"
				icon="key-outline"
				label="Join with a code"
				requiresConnection
				onPress={() => navigation.navigate("JoinTeam")}
			/>
		</View>
	);
	const startRunButton = (
		<Button
			icon="walk"
			label="Start a run"
			requiresConnection
			onPress={() => navigation.navigate("StartRun")}
		/>
	);

	return (
		<Screen
			title="Teams"
			headerVariant="large"
			isScrollable={false}
			footer={teamsQuery.data && (hasTeams ? startRunButton : teamActions)}
		>
			<FlatList
				data={teamsQuery.data}
				renderItem={({ item }) => <TeamCard team={item} />}
				refreshControl={<QueryRefreshControl query={teamsQuery} />}
				ListHeaderComponent={hasTeams ? <TeamListHeader /> : null}
				ListEmptyComponent={
					<QueryBoundary query={teamsQuery} skeleton={<CardListSkeleton cardHeight={74} />}>
						{() => <TeamsIntroduction />}
					</QueryBoundary>
				}
				ListFooterComponent={hasTeams ? teamActions : null}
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
		actions: { gap: spacing.sm, marginTop: spacing.xs },
	});
}
