import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useSalesReportQuery } from "../../hooks/useSales";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useToday } from "../../hooks/useToday";
import { isSameRange, listRecentRanges } from "../../utils/dateRanges";
import DateRangePicker from "../reports/DateRangePicker";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";
import ExportSalesButton from "./ExportSalesButton";
import SalesOverview from "./SalesOverview";
import SalesSkeleton from "./SalesSkeleton";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function SalesDashboard({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const today = useToday(restaurant.timeZone);
	const presets = listRecentRanges(today);
	// A preset is stored by its label, so that its range moves on at midnight.
	const [selection, setSelection] = useState({ label: presets.at(-1).label });
	const { range } = presets.find(({ label }) => label === selection.label) ?? selection;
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
				<SegmentedControl
					label="Recent periods"
					options={presets.map(({ label }) => ({ value: label, label }))}
					value={presets.find((preset) => isSameRange(preset.range, range))?.label}
					onChange={(label) => setSelection({ label })}
				/>
				<DateRangePicker
					range={range}
					today={today}
					onChange={(selectedRange) => setSelection({ range: selectedRange })}
				/>
				<QueryBoundary query={reportQuery} skeleton={<SalesSkeleton />}>
					{(report) =>
						report.orderCount + report.refundCount > 0 ? (
							<SalesOverview
								restaurant={restaurant}
								report={report}
								today={today}
								onOpenHistory={openHistory}
							/>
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
		content: { flexGrow: 1, gap: spacing.xs, padding: spacing.page, paddingTop: spacing.sm },
	});
}
