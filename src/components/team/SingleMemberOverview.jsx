import { StyleSheet, View } from "react-native";

import { useTeamRunsQuery } from "../../hooks/useRuns";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Illustration from "../ui/Illustration";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";
import InvitePanel from "./InvitePanel";
import TeamHeading from "./TeamHeading";
import TeamRunCard from "./TeamRunCard";

/**
 * The invite code of a team with one member, above any runs that it has.
 *
 * @param {{team: import("../../services/api/schema").TeamResponse}} props
 */
export default function SingleMemberOverview({ team }) {
	const styles = useThemedStyles(createStyleSheet);
	const runsQuery = useTeamRunsQuery(team.id);
	const hasRuns = runsQuery.data?.pages[0].items.length > 0;

	const header = (
		<View style={styles.header}>
			<TeamHeading
				image={<Illustration name="party-popper" size={72} />}
				title={team.name}
				subtitle="It's just you so far. Share the code to bring your colleagues in."
			/>
			<InvitePanel team={team} />
			{hasRuns && <SectionHeader title="Runs" />}
		</View>
	);

	return (
		<PagedList
			query={runsQuery}
			renderItem={({ item: run }) => <TeamRunCard run={run} />}
			ListHeaderComponent={header}
			ListEmptyComponent={null}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.md },
	});
}
