import { StyleSheet, View } from "react-native";

import { useActiveRunsQuery } from "../../hooks/useRuns";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import RunCard from "../run/RunCard";
import SectionHeader from "../ui/SectionHeader";

/** The active runs of all the user's teams, above the heading of the team list. */
export default function TeamListHeader() {
	const styles = useThemedStyles(createStyleSheet);
	const { data: activeRuns = [] } = useActiveRunsQuery();

	return (
		<View style={styles.header}>
			{activeRuns.length > 0 && <SectionHeader title="Happening now" />}
			{activeRuns.map((run) => (
				<RunCard key={run.id} run={run} />
			))}
			<SectionHeader title="Your teams" />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.md },
	});
}
