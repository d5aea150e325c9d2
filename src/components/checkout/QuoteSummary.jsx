import { StyleSheet, View } from "react-native";

import { getCurrentQuote } from "../../hooks/useCheckout";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectSubtotalCents, useCartStore } from "../../stores/useCartStore";
import { getPerkNotice } from "../../utils/quotePerk";
import AmountRow from "../order/AmountRow";
import AmountSummary from "../order/AmountSummary";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import SkeletonGroup from "../ui/SkeletonGroup";
import AmountSummarySkeleton from "./AmountSummarySkeleton";

/** The quoted amounts, dimmed while they are refetched. Offline without a quote, the subtotal. */
export default function QuoteSummary({ quoteQuery }) {
	const styles = useThemedStyles(createStyleSheet);
	const isOffline = useIsOffline();
	const subtotalCents = useCartStore(selectSubtotalCents);

	if (isOffline && !quoteQuery.data) {
		return (
			<View style={styles.summary}>
				<AmountRow label="Subtotal" amountCents={subtotalCents} variant="subheading" />
				<AppText variant="caption" color="textSecondary">
					{"You'll see your total once you're back online."}
				</AppText>
			</View>
		);
	}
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
	const perkNotice = getPerkNotice(quoteQuery.data);
	return (
		<>
			{perkNotice && <Banner tone="perk" icon="briefcase" message={perkNotice} />}
			<AmountSummary
				amounts={quoteQuery.data}
				style={[styles.summary, !isOffline && !getCurrentQuote(quoteQuery) && styles.stale]}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: { padding: spacing.xs },
		stale: { opacity: 0.5 },
	});
}
