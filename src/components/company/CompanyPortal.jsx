import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useToday } from "../../hooks/useToday";
import { getCalendarRange } from "../../utils/dateRanges";
import PeopleTab from "../companyPeople/PeopleTab";
import IncentivesTab from "../companyPerks/IncentivesTab";
import PlansTab from "../companyPerks/PlansTab";
import Banner from "../ui/Banner";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";
import ExportSpendAction from "./ExportSpendAction";
import SpendTab from "./SpendTab";

const TABS = [
	{ value: "spend", label: "Spend" },
	{ value: "people", label: "People" },
	{ value: "plans", label: "Plans" },
	{ value: "incentives", label: "Incentives" },
];

const STATUS_BANNERS = {
	pending: {
		tone: "info",
		icon: "hourglass-outline",
		message: "Your company is being reviewed. You can prepare plans in the meantime.",
	},
	suspended: {
		tone: "danger",
		message:
			"Your company is suspended, so its credit doesn't pay. To restore it, contact Swingby from Account.",
	},
};

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {string} [props.tab] An unknown value, as from a deep link, selects "spend".
 * @param {(tab: string) => void} props.onTabChange
 */
export default function CompanyPortal({ company, tab, onTabChange }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const today = useToday(company.timeZone);
	const [selectedRange, setSelectedRange] = useState(null);
	const range = selectedRange ?? getCalendarRange(today, "month");
	const activeTab = TABS.some(({ value }) => value === tab) ? tab : "spend";
	const statusBanner = STATUS_BANNERS[company.status];

	const headerActions = (
		<View style={styles.headerActions}>
			{activeTab === "spend" && <ExportSpendAction companyId={company.id} range={range} />}
			<IconButton
				icon="settings-outline"
				label="Company settings"
				onPress={() => navigation.navigate("CompanySettings")}
			/>
		</View>
	);

	return (
		<Screen title={company.name} isScrollable={false} headerAction={headerActions}>
			<View style={styles.toolbar}>
				{statusBanner && <Banner {...statusBanner} />}
				<SegmentedControl
					label="Portal sections"
					options={TABS}
					value={activeTab}
					onChange={onTabChange}
				/>
			</View>
			{activeTab === "spend" && (
				<SpendTab company={company} range={range} today={today} onRangeChange={setSelectedRange} />
			)}
			{activeTab === "people" && <PeopleTab company={company} />}
			{activeTab === "plans" && <PlansTab company={company} />}
			{activeTab === "incentives" && <IncentivesTab company={company} />}
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		// Aligns the last glyph, not its touch target, with the page margin.
		headerActions: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
		toolbar: {
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingTop: spacing.xs,
			paddingBottom: spacing.sm,
		},
	});
}
