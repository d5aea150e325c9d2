import { SectionList, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount, formatDishCount } from "../../utils/formatCount";
import { isExistingItem } from "../../utils/menuImport";
import { groupByCategory } from "../../utils/menuLayout";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Divider from "../ui/Divider";
import OptionRow from "../ui/OptionRow";
import SectionHeader from "../ui/SectionHeader";
import PreviewItemRow from "./PreviewItemRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MenuImportPreview} props.preview
 * @param {(string | null)[]} props.excludedCategories Null stands for the items without a category.
 * @param {(category: string | null) => void} props.onToggleCategory
 * @param {() => void} props.onShowErrors
 */
export default function PreviewItemList({
	preview: { items, rowErrors },
	excludedCategories,
	onToggleCategory,
	onShowErrors,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const existingCount = items.filter(isExistingItem).length;
	const sections = groupByCategory(items).map((section) => ({
		...section,
		data: excludedCategories.includes(section.title) ? [] : section.menuItems,
	}));

	function renderSectionHeader({ section: { title, menuItems } }) {
		return (
			<View style={styles.category}>
				<OptionRow
					role="checkbox"
					label={title ?? "No category"}
					trailingLabel={formatDishCount(menuItems.length)}
					isSelected={!excludedCategories.includes(title)}
					onPress={() => onToggleCategory(title)}
				/>
			</View>
		);
	}

	const header = (
		<View style={styles.header}>
			{rowErrors.length > 0 && (
				<Banner
					tone="accent"
					icon="warning"
					message={`${formatCount(rowErrors.length, "row")} will be left out`}
					actionLabel="See why"
					onAction={onShowErrors}
				/>
			)}
			<SectionHeader
				title={formatDishCount(items.length)}
				caption={existingCount > 0 ? `${existingCount} already on your menu` : "All new"}
			/>
			{sections.length > 1 && (
				<AppText variant="caption" color="textSecondary">
					Uncheck a category to leave it out.
				</AppText>
			)}
		</View>
	);

	return (
		<SectionList
			sections={sections}
			stickySectionHeadersEnabled={false}
			renderSectionHeader={renderSectionHeader}
			renderItem={({ item }) => <PreviewItemRow item={item} />}
			ListHeaderComponent={header}
			ItemSeparatorComponent={Divider}
			contentContainerStyle={styles.content}
		/>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		content: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
		header: { gap: spacing.xs },
		category: {
			marginTop: spacing.md,
			marginBottom: spacing.xs,
			paddingHorizontal: spacing.md,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
	});
}
