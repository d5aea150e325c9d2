import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import RunCard from "../run/RunCard";
import SectionHeader from "../ui/SectionHeader";
import StartRunCard from "./StartRunCard";

/** @param {{activeRuns?: import("../../services/api/schema").RunSummary[]}} props */
export default function TeamListHeader({ activeRuns = [] }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.header}>
			<StartRunCard />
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
