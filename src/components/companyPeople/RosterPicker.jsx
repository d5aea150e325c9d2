import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getSpreadsheetErrorMessage } from "../../utils/getErrorMessage";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Illustration from "../ui/Illustration";

/** @param {{roster: ReturnType<import("../../hooks/useRoster").useRoster>}} props */
export default function RosterPicker({ roster }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card style={styles.card}>
			<Illustration name="clipboard" size={56} style={styles.illustration} />
			<AppText role="heading" variant="heading" align="center">
				Bring your staff list
			</AppText>
			{roster.error ? (
				<Banner tone="danger" message={getSpreadsheetErrorMessage(roster.error)} />
			) : (
				<AppText color="textSecondary" align="center">
					A CSV or Excel file of your own, or an export from Microsoft 365, Google Workspace or
					BambooHR.
				</AppText>
			)}
			<Button
				icon="document-attach-outline"
				label="Choose a file"
				requiresConnection
				isLoading={roster.isReading}
				onPress={roster.pickFile}
			/>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md },
		illustration: { alignSelf: "center" },
	});
}
