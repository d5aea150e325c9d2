import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { resetToPlacedOrder } from "../../services/navigation/resetToPlacedOrder";
import { useCartStore } from "../../stores/useCartStore";
import { subtractLines } from "../../utils/cartLines";
import { isOrderVoided } from "../../utils/orderStatus";
import OrderLineRow from "../order/OrderLineRow";
import StatusHeadline from "../order/StatusHeadline";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import Screen from "../ui/Screen";

/**
 * Explains that order was placed before the cart's latest edits, by a request whose response was
 * late or lost.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 */
export default function EarlierOrderView({ order }) {
	const { lines, removeOrderedLines } = useCartStore();
	const isVoided = isOrderVoided(order);
	const orderedLines = isVoided ? [] : order.lines;
	const remainingLines = subtractLines(lines, orderedLines);

	function openOrder() {
		resetToPlacedOrder(order);
		removeOrderedLines(orderedLines);
	}

	const footer = (
		<>
			<Button label="View that order" onPress={openOrder} />
			{remainingLines.length > 0 && (
				<Button
					variant="secondary"
					label={isVoided ? "Continue with my cart" : "Order the rest separately"}
					onPress={() => removeOrderedLines(orderedLines)}
				/>
			)}
		</>
	);

	return (
		<Screen title="Checkout" footer={footer}>
			<StatusHeadline
				headline={isVoided ? "Your earlier order was cancelled" : "Your earlier order went through"}
				message={
					isVoided
						? "You weren't charged for it."
						: `It reached ${order.restaurant.name} without the changes you made afterwards.`
				}
			/>
			{!isVoided && <LineList title="Ordered" lines={orderedLines} />}
			{remainingLines.length > 0 && (
				<LineList title="Not ordered, still in your cart" lines={remainingLines} />
			)}
		</Screen>
	);
}

function LineList({ title, lines }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.section}>
			<AppText role="heading" variant="overline" color="textSecondary">
				{title}
			</AppText>
			<ListCard>
				{lines.map((line, index) => (
					<OrderLineRow key={index} line={line} />
				))}
			</ListCard>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		section: { gap: spacing.sm },
	});
}
