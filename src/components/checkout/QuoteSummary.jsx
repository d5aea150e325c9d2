import { StyleSheet } from "react-native";

import { getCurrentQuote } from "../../hooks/useCheckout";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AmountSummary from "../order/AmountSummary";
import AppText from "../ui/AppText";
import SkeletonGroup from "../ui/SkeletonGroup";
import AmountSummarySkeleton from "./AmountSummarySkeleton";

/** The quoted amounts, dimmed while they are out of date. */
export default function QuoteSummary({ quoteQuery }) {
	const styles = useThemedStyles(createStyleSheet);

	if (quoteQuery.isError) {
		return (
			<AppText variant="caption" color="textSecondary" align="center">
				Your cart is saved.
			</AppText>
		);
	}
	if (!quoteQuery.data) {
		return (
			<SkeletonGroup style={styles.summary}>
				<AmountSummarySkeleton />
			</SkeletonGroup>
		);
	}
	return (
		<AmountSummary
			amounts={quoteQuery.data}
			style={[styles.summary, !getCurrentQuote(quoteQuery) && styles.stale]}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: { padding: spacing.xs },
		stale: { opacity: 0.5 },
	});
}
