import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";

/**
 * Underlined tabs, which rank below the portal's SegmentedControl.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {string} props.section
 * @param {(section: string) => void} props.onChange
 */
export default function PeopleSectionTabs({ company, section, onChange }) {
	const styles = useThemedStyles(createStyleSheet);
	const tabs = [
		{ value: "members", label: "Members", count: company.memberCount },
		{ value: "invitations", label: "Invited", count: company.invitationCount },
		{ value: "credits", label: "Credits" },
	];

	return (
		<View role="tablist" aria-label="People lists" style={styles.tabs}>
			{tabs.map(({ value, label, count }) => (
				<AppPressable
					key={value}
					role="tab"
					aria-selected={value === section}
					onPress={() => onChange(value)}
					style={styles.tab}
				>
					<AppText
						variant="captionStrong"
						color={value === section ? "text" : "textSecondary"}
						align="center"
						numberOfLines={1}
						adjustsFontSizeToFit
					>
						{count > 0 ? `${label} ${count.toLocaleString("en-US")}` : label}
					</AppText>
					{value === section && <View style={styles.indicator} />}
				</AppPressable>
			))}
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		tabs: {
			flexDirection: "row",
			gap: spacing.sm,
			marginBottom: spacing.xs,
			paddingHorizontal: spacing.page,
			borderBottomWidth: 1,
			borderBottomColor: colors.border,
		},
		tab: { flexGrow: 1, flexShrink: 1, justifyContent: "center", minHeight: sizes.touchTarget },
		indicator: {
			position: "absolute",
			right: 0,
			bottom: 0,
			left: 0,
			height: 3,
			borderRadius: radii.pill,
			backgroundColor: colors.primary,
		},
	});
}
