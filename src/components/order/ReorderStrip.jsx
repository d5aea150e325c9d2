import { ScrollView, StyleSheet, View } from "react-native";

import { usePastOrdersQuery } from "../../hooks/useOrders";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectReorderSuggestions } from "../../utils/reorder";
import SectionHeader from "../ui/SectionHeader";
import ReorderCard from "./ReorderCard";

const CARD_WIDTH = 288;

/**
 * The distinct recent collected orders, or nothing if there are none. The cards scroll into the
 * page margins, which the parent must provide.
 */
export default function ReorderStrip() {
	const styles = useThemedStyles(createStyleSheet);
	const orders = selectReorderSuggestions(usePastOrdersQuery().data?.pages[0].items ?? []);

	if (orders.length === 0) {
		return null;
	}
	return (
		<View style={styles.strip}>
			<SectionHeader title="Reorder" />
			{orders.length === 1 ? (
				<ReorderCard order={orders[0]} />
			) : (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					style={styles.scrollView}
					contentContainerStyle={styles.cards}
				>
					{orders.map((order) => (
						<ReorderCard key={order.id} order={order} style={styles.card} />
					))}
				</ScrollView>
			)}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		strip: { gap: spacing.md },
		// The vertical padding keeps the cards' shadows from being clipped.
		scrollView: { marginHorizontal: -spacing.page, marginVertical: -spacing.md },
		cards: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
		card: { width: CARD_WIDTH },
	});
}
