import { useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { useSpendReportQuery } from "../../hooks/useCompanySpend";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { createGroupSearch, getGroupKey } from "../../utils/spendReport";
import Avatar from "../ui/Avatar";
import CardListSkeleton from "../ui/CardListSkeleton";
import Divider from "../ui/Divider";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import SearchField from "../ui/SearchField";
import SpendGroupRow from "./SpendGroupRow";

/**
 * Every person or restaurant of a spend report, with a search field.
 *
 * @param {object} props
 * @param {string} props.companyId
 * @param {import("../../utils/dateRanges").DateRange} props.range
 * @param {boolean} props.isByPerson
 */
export default function SpendGroupList({ companyId, range, isByPerson }) {
	const styles = useThemedStyles(createStyleSheet);
	const reportQuery = useSpendReportQuery(companyId, range);
	const [searchText, setSearchText] = useState("");
	const groups = isByPerson ? reportQuery.data?.people : reportQuery.data?.restaurants;
	const searchGroups = useMemo(() => createGroupSearch(groups ?? []), [groups]);

	return (
		<>
			<SearchField
				label={isByPerson ? "Search by name or e-mail" : "Search by name or address"}
				value={searchText}
				onChangeText={setSearchText}
				style={styles.searchField}
			/>
			<FlatList
				data={searchGroups(searchText)}
				keyExtractor={getGroupKey}
				renderItem={({ item }) => (
					<SpendGroupRow
						hasDetail
						group={item}
						leading={isByPerson && <Avatar name={item.name} size={40} />}
					/>
				)}
				ItemSeparatorComponent={Divider}
				ListEmptyComponent={
					<QueryBoundary query={reportQuery} skeleton={<CardListSkeleton cardHeight={72} />}>
						{() => (
							<EmptyStateView
								illustration="magnifying-glass-tilted-left"
								title="No matches"
								message="Check the spelling, or go back and choose other dates."
							/>
						)}
					</QueryBoundary>
				}
				refreshControl={<QueryRefreshControl query={reportQuery} />}
				keyboardDismissMode="on-drag"
				contentContainerStyle={styles.content}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		searchField: { marginHorizontal: spacing.page, marginVertical: spacing.sm },
		content: { flexGrow: 1, paddingHorizontal: spacing.page },
	});
}
