import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AmountChartCard from "../reports/AmountChartCard";
import KpiCard from "../reports/KpiCard";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import BestSellerSection from "./BestSellerSection";
import PaymentSplitSection from "./PaymentSplitSection";
import SalesTotalsSection from "./SalesTotalsSection";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").SalesReport} props.report Has an order or a refund.
 * @param {import("../../utils/calendarDates").CalendarDate} props.today
 * @param {() => void} props.onOpenHistory
 */
export default function SalesOverview({ report, today, onOpenHistory }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { totalCents, orderCount, days, bestSellers } = report;
	const hasSales = totalCents > 0;
	const averageCents = hasSales ? Math.round(totalCents / orderCount) : 0;

	return (
		<View style={styles.overview}>
			<View style={styles.kpiRow}>
				<KpiCard label="Total sales" value={formatPrice(totalCents)} caption="Tax included" />
				<KpiCard
					label="Orders"
					value={orderCount.toLocaleString("en-US")}
					caption={`${formatPrice(averageCents)} average`}
				/>
			</View>
			{hasSales && days.length > 1 && (
				<AmountChartCard metricName="sales" days={days} today={today} />
			)}
			<ListCard>
				<ListRow
					icon="time-outline"
					title="Order history"
					subtitle="Look up an order, or refund it"
					onPress={onOpenHistory}
				/>
			</ListCard>
			{hasSales && <PaymentSplitSection report={report} />}
			<SalesTotalsSection report={report} />
			{bestSellers.length > 0 && <BestSellerSection bestSellers={bestSellers} />}
			<AppText variant="caption" color="textSecondary">
				An accepted order counts on the day it was due. A refund takes it off that same day.
			</AppText>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		overview: { gap: spacing.md },
		kpiRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
	});
}
