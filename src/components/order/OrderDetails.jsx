import { StyleSheet } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatPaymentStatus } from "../../utils/orderStatus";
import { formatCardName } from "../../utils/paymentMethods";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import AmountSummary from "./AmountSummary";
import OrderLineRow from "./OrderLineRow";

/**
 * The lines, amounts and card of an order.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function OrderDetails({ order }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<>
			<SectionHeader title="Your order" />
			<ListCard>
				{order.lines.map((line, index) => (
					<OrderLineRow key={index} line={line} />
				))}
				<AmountSummary amounts={order} style={styles.amounts} />
				{order.card && (
					<ListRow
						accessible
						icon="card-outline"
						title={formatCardName(order.card)}
						subtitle={formatPaymentStatus(order, formatPrice)}
					/>
				)}
			</ListCard>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		amounts: { paddingVertical: spacing.md },
	});
}
