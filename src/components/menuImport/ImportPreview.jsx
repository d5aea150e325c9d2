import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatDishCount } from "../../utils/formatCount";
import { describeMenuRowError, getImportErrorMessage } from "../../utils/menuImport";
import { toggleValue } from "../../utils/toggleValue";
import RowErrorList from "../imports/RowErrorList";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";
import ColumnMappingForm from "./ColumnMappingForm";
import PreviewItemList from "./PreviewItemList";

// Each value is the key of the preview's list that the section shows.
const SECTIONS = [
	{ value: "columns", label: "Columns" },
	{ value: "items", label: "Dishes" },
	{ value: "rowErrors", label: "Problems" },
];

/**
 * @param {object} props
 * @param {ReturnType<import("../../hooks/useMenuImport").useMenuFile>} props.menuFile
 * @param {import("@tanstack/react-query").UseMutationResult} props.importMutation
 */
export default function ImportPreview({ menuFile, importMutation }) {
	const styles = useThemedStyles(createStyleSheet);
	const [section, setSection] = useState("columns");
	const [excludedCategories, setExcludedCategories] = useState([]);
	const { preview } = menuFile;
	const itemCount = preview.items.length;
	const selectedItems = preview.items.filter(
		({ category }) => !excludedCategories.includes(category),
	);
	const sections = SECTIONS.filter(({ value }) => preview[value].length > 0);
	const error = section === "columns" ? menuFile.error : importMutation.error;

	const footer =
		section === "columns" ? (
			<Button
				label={itemCount > 0 ? `Review ${formatDishCount(itemCount)}` : "Review dishes"}
				disabled={itemCount === 0}
				isLoading={menuFile.isReading}
				onPress={() => setSection("items")}
			/>
		) : (
			<Button
				label={`Import ${formatDishCount(selectedItems.length)}`}
				requiresConnection
				disabled={selectedItems.length === 0}
				isLoading={importMutation.isPending}
				onPress={() => importMutation.mutate(selectedItems)}
			/>
		);

	// The other sections are out of date while the file is being read again.
	function handleSectionChange(newSection) {
		if (!menuFile.isReading) {
			setSection(newSection);
		}
	}

	return (
		<Screen title="Check your menu" isScrollable={false} footer={footer}>
			<View style={styles.header}>
				{sections.length > 1 && (
					<SegmentedControl
						label="Preview"
						options={sections}
						value={section}
						onChange={handleSectionChange}
					/>
				)}
				{error && <Banner tone="danger" message={getImportErrorMessage(error)} />}
			</View>
			{section === "columns" && <ColumnMappingForm menuFile={menuFile} />}
			{section === "items" && (
				<PreviewItemList
					preview={preview}
					excludedCategories={excludedCategories}
					onToggleCategory={(category) =>
						setExcludedCategories(toggleValue(excludedCategories, category))
					}
					onShowErrors={() => setSection("rowErrors")}
				/>
			)}
			{section === "rowErrors" && (
				<RowErrorList
					rowErrors={preview.rowErrors}
					describeRowError={describeMenuRowError}
					ListHeaderComponent={
						<AppText color="textSecondary" style={styles.explanation}>
							These rows are left out. Fix them in the file and import it again, or add them by
							hand.
						</AppText>
					}
				/>
			)}
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
		explanation: { paddingVertical: spacing.sm },
	});
}
