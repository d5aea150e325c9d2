import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { buildChartSeries } from "../../utils/buildChartSeries";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import BarChart from "./BarChart";
import ChartAxis from "./ChartAxis";

/**
 * Amounts over time, with the value of the selected bar. The last non-zero bar starts selected.
 *
 * @param {object} props
 * @param {string} props.metricName Completes the title: "spend" gives "Daily spend".
 * @param {import("../../utils/buildChartSeries").DailyTotal[]} props.days At least one is non-zero.
 * @param {import("../../utils/calendarDates").CalendarDate} props.today Empty days after it are omitted.
 */
export default function AmountChartCard({ metricName, days, today }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const [selectedLabel, setSelectedLabel] = useState(null);
	const { intervalLabel, bars } = useMemo(
		() => buildChartSeries(days.filter((day) => day.date <= today || day.totalCents > 0)),
		[days, today],
	);
	const selectedBar =
		bars.find((bar) => bar.label === selectedLabel) ?? bars.findLast((bar) => bar.totalCents > 0);
	const title = `${intervalLabel} ${metricName}`;
	const valueText = `${selectedBar.label} · ${formatPrice(selectedBar.totalCents)}`;

	return (
		<Card style={styles.card}>
			<View aria-hidden style={styles.header}>
				<AppText variant="bodyStrong">{title}</AppText>
				<AppText variant="caption" color="textSecondary" style={styles.value}>
					{valueText}
				</AppText>
			</View>
			<View style={styles.chart}>
				<BarChart
					label={title}
					valueText={valueText}
					values={bars.map((bar) => bar.totalCents)}
					selectedIndex={bars.indexOf(selectedBar)}
					onSelect={(index) => setSelectedLabel(bars[index].label)}
				/>
				<ChartAxis labels={bars.map((bar) => bar.axisLabel)} />
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md },
		header: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "space-between",
			columnGap: spacing.sm,
		},
		value: { fontVariant: ["tabular-nums"] },
		chart: { gap: spacing.sm, paddingHorizontal: spacing.md },
	});
}
