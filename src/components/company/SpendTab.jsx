import { ScrollView, StyleSheet } from "react-native";

import { useSpendReportQuery } from "../../hooks/useCompanySpend";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import DateRangePicker from "../reports/DateRangePicker";
import ReportSkeleton from "../reports/ReportSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import SetupChecklist from "./SetupChecklist";
import SpendOverview from "./SpendOverview";

/** @import { DateRange } from "../../utils/dateRanges" */

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {DateRange} props.range
 * @param {import("../../utils/calendarDates").CalendarDate} props.today
 * @param {(range: DateRange) => void} props.onRangeChange
 */
export default function SpendTab({ company, range, today, onRangeChange }) {
	const styles = useThemedStyles(createStyleSheet);
	const reportQuery = useSpendReportQuery(company.id, range);

	return (
		<ScrollView
			refreshControl={<QueryRefreshControl query={reportQuery} />}
			contentContainerStyle={styles.content}
		>
			<SetupChecklist company={company} />
			<DateRangePicker range={range} today={today} onChange={onRangeChange} />
			<QueryBoundary query={reportQuery} skeleton={<ReportSkeleton />}>
				{(report) =>
					report.totalCents > 0 ? (
						<SpendOverview
							report={report}
							range={range}
							today={today}
							memberCount={company.memberCount}
						/>
					) : (
						<EmptyStateView
							illustration="bar-chart"
							title="Nothing spent in this period"
							message="Orders paid with company credit show up here once the restaurant accepts them."
						/>
					)
				}
			</QueryBoundary>
		</ScrollView>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.sm, padding: spacing.page, paddingTop: spacing.xs },
	});
}
