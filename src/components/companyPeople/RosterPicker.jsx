import { ScrollView, StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getSpreadsheetErrorMessage } from "../../utils/getErrorMessage";
import Banner from "../ui/Banner";
import EmptyStateView from "../ui/EmptyStateView";

/** @param {{roster: ReturnType<import("../../hooks/useRoster").useRoster>}} props */
export default function RosterPicker({ roster }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<ScrollView contentContainerStyle={styles.content}>
			{roster.error && <Banner tone="danger" message={getSpreadsheetErrorMessage(roster.error)} />}
			<EmptyStateView
				illustration="clipboard"
				title="Bring your staff list"
				message="Any CSV or Excel file with e-mail addresses works, such as an export from Microsoft 365, Google Workspace or BambooHR. You check the list before anything is sent."
				actionLabel="Choose a file"
				isActionLoading={roster.isReading}
				onAction={roster.pickFile}
			/>
		</ScrollView>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
	});
}
