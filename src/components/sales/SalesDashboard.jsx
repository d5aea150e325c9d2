import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useSalesReportQuery } from "../../hooks/useSales";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useToday } from "../../hooks/useToday";
import { getCalendarRange, isSameRange, listRecentRanges } from "../../utils/dateRanges";
import DateRangePicker from "../reports/DateRangePicker";
import ReportSkeleton from "../reports/ReportSkeleton";
import Chip from "../ui/Chip";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";
import ExportSalesButton from "./ExportSalesButton";
import SalesOverview from "./SalesOverview";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function SalesDashboard({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const today = useToday(restaurant.timeZone);
	const [range, setRange] = useState(() => getCalendarRange(today, "month"));
	const reportQuery = useSalesReportQuery(restaurant.id, range);

	function openHistory() {
		navigation.navigate("OrderHistory");
	}

	return (
		<Screen
			title="Sales"
			overline={restaurant.name}
			headerVariant="large"
			isScrollable={false}
			headerAction={<ExportSalesButton restaurantId={restaurant.id} range={range} />}
		>
			<ScrollView
				refreshControl={<QueryRefreshControl query={reportQuery} />}
				contentContainerStyle={styles.content}
			>
				<View role="radiogroup" aria-label="Recent periods" style={styles.chips}>
					{listRecentRanges(today).map((preset) => (
						<Chip
							key={preset.label}
							role="radio"
							label={preset.label}
							isSelected={isSameRange(preset.range, range)}
							onPress={() => setRange(preset.range)}
						/>
					))}
				</View>
				<DateRangePicker range={range} today={today} onChange={setRange} />
				<QueryBoundary query={reportQuery} skeleton={<ReportSkeleton />}>
					{(report) =>
						report.orderCount + report.refundCount > 0 ? (
							<SalesOverview report={report} today={today} onOpenHistory={openHistory} />
						) : (
							<EmptyStateView
								illustration="bar-chart"
								title="No sales in this period"
								message="An order counts here as soon as you accept it."
								actionLabel="See order history"
								onAction={openHistory}
							/>
						)
					}
				</QueryBoundary>
			</ScrollView>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.xs, padding: spacing.page, paddingTop: 0 },
		chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
	});
}
