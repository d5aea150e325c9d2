import { useState } from "react";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { isPickupCode, normalizePickupCode } from "../../utils/pickupCodeInput";
import EmptyStateView from "../ui/EmptyStateView";
import SearchField from "../ui/SearchField";
import HistoryOrderList from "./HistoryOrderList";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {string} [props.initialPickupCode]
 */
export default function SearchableOrderHistory({ restaurant, initialPickupCode = "" }) {
	const styles = useThemedStyles(createStyleSheet);
	const [inputText, setInputText] = useState(initialPickupCode);
	const digits = normalizePickupCode(inputText);
	const pickupCode = isPickupCode(digits) ? digits : undefined;

	const emptyState = pickupCode ? (
		<EmptyStateView
			illustration="magnifying-glass-tilted-left"
			title={`No order with code ${pickupCode}`}
			message={`Check the digits, and that it was ordered from ${restaurant.name}.`}
			actionLabel="Show all orders"
			onAction={() => setInputText("")}
		/>
	) : (
		<EmptyStateView
			illustration="receipt"
			title="No orders yet"
			message="Every order that reaches your queue is kept here."
		/>
	);

	return (
		<>
			<SearchField
				label="Search by pickup code"
				inputMode="numeric"
				hint={digits && !pickupCode ? "Type all four digits to search" : undefined}
				value={digits}
				onChangeText={setInputText}
				style={styles.searchField}
			/>
			<HistoryOrderList restaurant={restaurant} pickupCode={pickupCode} emptyState={emptyState} />
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		searchField: { paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
	});
}
