import { StyleSheet } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

/** @param {{bestSellers: import("../../services/api/schema").BestSeller[]}} props */
export default function BestSellerSection({ bestSellers }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<>
			<SectionHeader title="Best sellers" caption="Before tax" />
			<ListCard>
				{bestSellers.map(({ name, quantity, subtotalCents }, index) => (
					<ListRow
						key={name}
						accessible
						leading={
							<AppText variant="heading" color="accent" align="center" style={styles.rank}>
								{index + 1}
							</AppText>
						}
						title={name}
						subtitle={`${quantity.toLocaleString("en-US")} sold`}
						trailing={
							<AppText variant="bodyStrong" style={styles.amount}>
								{formatPrice(subtotalCents)}
							</AppText>
						}
					/>
				))}
			</ListCard>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		rank: { minWidth: spacing.xxl },
		amount: { fontVariant: ["tabular-nums"] },
	});
}
