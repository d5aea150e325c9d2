import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Divider from "../ui/Divider";
import EmptyStateView from "../ui/EmptyStateView";
import PagedList from "../ui/PagedList";
import SearchField from "../ui/SearchField";
import Skeleton from "../ui/Skeleton";

const SKELETON_ROW_COUNT = 6;

/**
 * A search field above a PagedList, which receives the other props.
 *
 * @param {object} props
 * @param {string} props.searchLabel
 * @param {number} props.totalCount The length of the unfiltered list. One row needs no search.
 * @param {string} props.inputText
 * @param {(text: string) => void} props.onChangeText
 * @param {import("react").ReactNode} [props.emptyState] Shown only while inputText is blank.
 */
export default function SearchablePeopleList({
	searchLabel,
	totalCount,
	inputText,
	onChangeText,
	emptyState,
	...listProps
}) {
	const styles = useThemedStyles(createStyleSheet);

	const noMatchesState = (
		<EmptyStateView
			illustration="magnifying-glass-tilted-left"
			title="Nobody matches"
			message="Check the spelling, or try fewer letters."
			actionLabel="Clear search"
			onAction={() => onChangeText("")}
		/>
	);
	const skeleton = Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
		<View key={index} style={styles.skeletonRow}>
			<Skeleton width={40} height={40} radius="pill" />
			<View style={styles.skeletonTexts}>
				<Skeleton width="45%" />
				<Skeleton width="70%" height={12} />
			</View>
		</View>
	));

	return (
		<View style={styles.container}>
			{(totalCount > 1 || inputText !== "") && (
				<SearchField
					label={searchLabel}
					value={inputText}
					onChangeText={onChangeText}
					style={styles.searchField}
				/>
			)}
			<PagedList
				ItemSeparatorComponent={Divider}
				keyboardDismissMode="on-drag"
				skeleton={skeleton}
				emptyState={inputText.trim() ? noMatchesState : emptyState}
				contentContainerStyle={styles.listContent}
				{...listProps}
			/>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		container: { flex: 1 },
		searchField: { marginHorizontal: spacing.page, marginTop: spacing.sm },
		listContent: { gap: 0, paddingTop: spacing.xs },
		skeletonRow: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.sm },
		skeletonTexts: { flex: 1, gap: spacing.sm },
	});
}
