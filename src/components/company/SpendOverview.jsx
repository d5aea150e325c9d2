import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount } from "../../utils/formatCount";
import { formatParticipation } from "../../utils/spendReport";
import AmountChartCard from "../reports/AmountChartCard";
import KpiCard from "../reports/KpiCard";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Thumbnail from "../ui/Thumbnail";
import RestaurantGroupThumbnail from "./RestaurantGroupThumbnail";
import SpendGroupSection from "./SpendGroupSection";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").SpendReport} props.report Has at least one order.
 * @param {import("../../utils/dateRanges").DateRange} props.range
 * @param {import("../../utils/calendarDates").CalendarDate} props.today
 * @param {number} props.memberCount
 */
export default function SpendOverview({ report, range, today, memberCount }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const formatPrice = useFormatPrice();
	const averageCents = Math.round(report.totalCents / report.people.length);

	function openBreakdown(breakdown) {
		navigation.navigate("SpendBreakdown", { breakdown, ...range });
	}

	return (
		<View style={styles.overview}>
			<View style={styles.kpiRow}>
				<KpiCard
					label="Total spent"
					value={formatPrice(report.totalCents)}
					caption={formatCount(report.orderCount, "order")}
				/>
				<KpiCard
					label="People ordering"
					value={formatParticipation(report, memberCount)}
					caption={`${formatPrice(averageCents)} average`}
				/>
			</View>
			<AmountChartCard metricName="spend" days={report.days} today={today} />
			<SpendGroupSection
				title="Top places"
				groups={report.restaurants}
				renderLeading={(group) => <RestaurantGroupThumbnail group={group} />}
				onSeeAll={() => openBreakdown("restaurants")}
			/>
			<SpendGroupSection
				title="Top people"
				groups={report.people}
				renderLeading={({ name }) => <Avatar name={name} size={40} />}
				onSeeAll={() => openBreakdown("people")}
			/>
			<SpendGroupSection
				title="Plans and credits"
				groups={report.plans}
				renderLeading={({ id, name }) => (
					<Thumbnail name={name} illustration={id ? "bento-box" : "wrapped-gift"} />
				)}
			/>
			<AppText variant="caption" color="textSecondary">
				Totals include bonuses and leave out refunded orders. Your current plans allow up to{" "}
				{formatPrice(report.maxPlanCents)} in this period, before bonuses and one-off credits.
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
