import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AmountChartCard from "../reports/AmountChartCard";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import BestSellerSection from "./BestSellerSection";
import PaymentSplitSection from "./PaymentSplitSection";
import SalesSummaryCard from "./SalesSummaryCard";
import SalesTotalsSection from "./SalesTotalsSection";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").SalesReport} props.report Has an order or a refund.
 * @param {import("../../utils/calendarDates").CalendarDate} props.today
 * @param {() => void} props.onOpenHistory
 */
export default function SalesOverview({ restaurant, report, today, onOpenHistory }) {
	const styles = useThemedStyles(createStyleSheet);
	const { totalCents, days, bestSellers } = report;
	const hasSales = totalCents > 0;

	return (
		<View style={styles.overview}>
			<SalesSummaryCard
				report={report}
				illustration={getCuisine(restaurant.cuisines[0]).illustration}
			/>
			{hasSales && days.length > 1 && (
				<AmountChartCard metricName="sales" days={days} today={today} />
			)}
			<ListCard>
				<ListRow
					icon="time-outline"
					title="Order history"
					subtitle="Find or refund an order"
					onPress={onOpenHistory}
				/>
			</ListCard>
			{bestSellers.length > 0 && (
				<BestSellerSection restaurantId={restaurant.id} bestSellers={bestSellers} />
			)}
			{hasSales && <PaymentSplitSection report={report} />}
			<SalesTotalsSection report={report} />
			<AppText variant="caption" color="textSecondary">
				An accepted order counts on the day it was due. A refund takes it off that same day.
			</AppText>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		overview: { gap: spacing.md },
	});
}
