import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { useSortMenuMutation } from "../../../hooks/useMenuEditor";
import { useMenuQuery } from "../../../hooks/useRestaurants";
import { useThemedStyles } from "../../../hooks/useThemedStyles";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { listSortedItemIds, listSortEntries, moveEntry } from "../../../utils/menuOrder";
import MenuEditorSkeleton from "../../menuEditor/MenuEditorSkeleton";
import SortRow from "../../menuEditor/SortRow";
import ConfirmDialog from "../../modals/ConfirmDialog";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

/** Reorders the items of `route.params.category` or, without it, the categories. */
export default function MenuSortScreen({ route }) {
	const { restaurantId, category } = route.params;
	const styles = useThemedStyles(createStyleSheet);
	const menuQuery = useMenuQuery(restaurantId);
	const sortMutation = useSortMenuMutation(restaurantId);
	const [draftEntries, setDraftEntries] = useState(null);
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(draftEntries !== null);
	const entries = draftEntries ?? listSortEntries(menuQuery.data ?? [], category);

	function saveOrder() {
		sortMutation.mutate(listSortedItemIds(menuQuery.data, category, entries), {
			onSuccess: goBackWithoutConfirmation,
		});
	}

	function renderEntry({ item, index }) {
		return (
			<SortRow
				title={item.title}
				index={index}
				rowCount={entries.length}
				onMove={(toIndex) => setDraftEntries(moveEntry(entries, index, toIndex))}
			/>
		);
	}

	return (
		<Screen
			title={`Reorder ${category ?? "categories"}`}
			isScrollable={false}
			footer={
				<>
					{sortMutation.isError && (
						<Banner tone="danger" message={getErrorMessage(sortMutation.error)} />
					)}
					<Button
						label="Save"
						disabled={draftEntries === null}
						isLoading={sortMutation.isPending}
						requiresConnection
						onPress={saveOrder}
					/>
				</>
			}
		>
			<QueryBoundary query={menuQuery} skeleton={<MenuEditorSkeleton />}>
				{() => (
					<FlatList
						data={entries}
						renderItem={renderEntry}
						contentContainerStyle={styles.listContent}
					/>
				)}
			</QueryBoundary>
			<ConfirmDialog
				title="Discard your changes?"
				message="Your menu will stay as it was."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				isDestructive
				{...dialogProps}
			/>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		listContent: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
	});
}
