import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useModalSequence } from "../../hooks/useModalSequence";
import { useNow } from "../../hooks/useNow";
import { useOrderHistoryQuery } from "../../hooks/useOrderHistory";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatDay } from "../../utils/time";
import CardListSkeleton from "../ui/CardListSkeleton";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";
import HistoryOrderCard from "./HistoryOrderCard";
import HistoryOrderModals from "./HistoryOrderModals";

const DATE_UPDATE_INTERVAL_MS = 60_000;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {string} [props.pickupCode] Lists only the orders with this code.
 * @param {import("react").ReactNode} props.emptyState
 */
export default function HistoryOrderList({ restaurant, pickupCode, emptyState }) {
	const styles = useThemedStyles(createStyleSheet);
	const now = useNow(DATE_UPDATE_INTERVAL_MS);
	const historyQuery = useOrderHistoryQuery(restaurant.id, pickupCode);
	const modals = useModalSequence();
	const [pressedOrder, setPressedOrder] = useState(null);
	const orders = historyQuery.data?.pages.flatMap((page) => page.items) ?? [];
	// New orders can push pressedOrder out of the loaded pages while its modal is open.
	const activeOrder = orders.find(({ id }) => id === pressedOrder?.id) ?? pressedOrder;

	function openDetails(order) {
		Keyboard.dismiss();
		setPressedOrder(order);
		modals.openModal("details");
	}

	function formatDueDay({ dueAt }) {
		return formatDay(dueAt, restaurant.timeZone, now);
	}

	function renderOrder({ item: order, index }) {
		const dayLabel = formatDueDay(order);
		const isFirstOfDay = index === 0 || dayLabel !== formatDueDay(orders[index - 1]);
		return (
			<View style={styles.item}>
				{isFirstOfDay && <SectionHeader title={dayLabel} />}
				<HistoryOrderCard
					order={order}
					timeZone={restaurant.timeZone}
					onPress={() => openDetails(order)}
				/>
			</View>
		);
	}

	return (
		<>
			<PagedList
				query={historyQuery}
				renderItem={renderOrder}
				keyboardDismissMode="on-drag"
				skeleton={<CardListSkeleton cardHeight={76} />}
				emptyState={emptyState}
			/>
			{activeOrder && (
				<HistoryOrderModals restaurant={restaurant} order={activeOrder} modals={modals} />
			)}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		item: { gap: spacing.sm },
	});
}
