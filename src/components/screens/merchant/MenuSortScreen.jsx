import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { useFormatPrice } from "../../../hooks/useFormatPrice";
import { useSortMenuMutation } from "../../../hooks/useMenuEditor";
import { useMenuQuery } from "../../../hooks/useRestaurants";
import { useThemedStyles } from "../../../hooks/useThemedStyles";
import { formatDishCount } from "../../../utils/formatCount";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { listSortedItemIds, listSortEntries, moveEntry } from "../../../utils/menuOrder";
import SortRow from "../../menuEditor/SortRow";
import DiscardDialog from "../../modals/DiscardDialog";
import AppText from "../../ui/AppText";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import CardListSkeleton from "../../ui/CardListSkeleton";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

/** Sorts the items of `route.params.category` or, without it, the categories. */
export default function MenuSortScreen({ route }) {
	const { restaurantId, category } = route.params;
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const menuQuery = useMenuQuery(restaurantId);
	const sortMutation = useSortMenuMutation(restaurantId);
	const [draftEntries, setDraftEntries] = useState(null);
	const [movedKey, setMovedKey] = useState(null);
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(draftEntries !== null);
	const entries = draftEntries ?? listSortEntries(menuQuery.data ?? [], category);

	function saveSortOrder() {
		sortMutation.mutate(listSortedItemIds(menuQuery.data, category, entries), {
			onSuccess: goBackWithoutConfirmation,
		});
	}

	function handleMove(fromIndex, toIndex) {
		setMovedKey(entries[fromIndex].key);
		setDraftEntries(moveEntry(entries, fromIndex, toIndex));
	}

	function renderEntry({ item: { key, title, menuItems }, index }) {
		return (
			<SortRow
				title={title}
				subtitle={
					category ? formatPrice(menuItems[0].priceCents) : formatDishCount(menuItems.length)
				}
				index={index}
				rowCount={entries.length}
				isHighlighted={key === movedKey}
				onMove={(toIndex) => handleMove(index, toIndex)}
			/>
		);
	}

	return (
		<Screen
			title={`Sort ${category ?? "categories"}`}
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
						onPress={saveSortOrder}
					/>
				</>
			}
		>
			<FlatList
				data={entries}
				renderItem={renderEntry}
				ListHeaderComponent={
					<AppText color="textSecondary">Customers see them in this order.</AppText>
				}
				ListEmptyComponent={
					<QueryBoundary query={menuQuery} skeleton={<CardListSkeleton cardHeight={62} />}>
						{() => null}
					</QueryBoundary>
				}
				contentContainerStyle={styles.listContent}
			/>
			<DiscardDialog message="Your menu will stay as it was." {...dialogProps} />
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		listContent: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
	});
}
