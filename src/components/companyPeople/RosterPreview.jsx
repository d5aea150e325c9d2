import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount, formatPersonCount } from "../../utils/formatCount";
import { getSpreadsheetErrorMessage } from "../../utils/getErrorMessage";
import { describeRosterRowError, describeExclusions } from "../../utils/rosters";
import RowErrorList from "../imports/RowErrorList";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Divider from "../ui/Divider";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import RosterPersonRow from "./RosterPersonRow";

/** @param {{roster: ReturnType<import("../../hooks/useRoster").useRoster>}} props */
export default function RosterPreview({ roster }) {
	const styles = useThemedStyles(createStyleSheet);
	const [isShowingErrors, setIsShowingErrors] = useState(false);
	const { fileName, emailColumn, people, rowErrors } = roster.preview;
	const hasSelection = roster.selectedEmails.size > 0;
	const exclusionSummary = describeExclusions(people);

	const fileSummary = (
		<View style={styles.summary}>
			{roster.error && <Banner tone="danger" message={getSpreadsheetErrorMessage(roster.error)} />}
			<ListCard>
				<ListRow
					icon="document-text-outline"
					title={fileName}
					titleLineCount={1}
					subtitle={emailColumn ? `Column “${emailColumn}”` : "No header row"}
					trailing={
						<Button
							variant="text"
							size="small"
							label="Change"
							requiresConnection
							isLoading={roster.isReading}
							onPress={roster.pickFile}
						/>
					}
				/>
			</ListCard>
			{rowErrors.length > 0 && (
				<Banner
					tone="accent"
					icon="warning"
					message={`${formatCount(rowErrors.length, "row")} will be left out`}
					actionLabel={isShowingErrors ? "See people" : "See why"}
					onAction={() => setIsShowingErrors(!isShowingErrors)}
				/>
			)}
		</View>
	);

	if (isShowingErrors && rowErrors.length > 0) {
		return (
			<RowErrorList
				rowErrors={rowErrors}
				describeRowError={describeRosterRowError}
				ListHeaderComponent={fileSummary}
			/>
		);
	}

	const listHeader = (
		<View style={styles.listHeader}>
			{fileSummary}
			<SectionHeader
				title={formatPersonCount(people.length)}
				action={
					<Button
						variant="text"
						size="small"
						label={hasSelection ? "Untick all" : "Tick new people"}
						onPress={hasSelection ? roster.clearSelection : roster.resetSelection}
					/>
				}
			/>
			{exclusionSummary && (
				<AppText variant="caption" color="textSecondary">
					{exclusionSummary}
				</AppText>
			)}
		</View>
	);

	return (
		<FlatList
			data={people}
			keyExtractor={(person) => person.email}
			renderItem={({ item: person }) => (
				<RosterPersonRow
					person={person}
					isSelected={roster.selectedEmails.has(person.email)}
					onToggle={roster.toggleEmail}
				/>
			)}
			ListHeaderComponent={listHeader}
			ItemSeparatorComponent={Divider}
			contentContainerStyle={styles.content}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
		summary: { gap: spacing.sm, paddingVertical: spacing.sm },
		listHeader: { paddingBottom: spacing.sm },
	});
}
