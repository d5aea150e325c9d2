import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	describeEmptyPreview,
	findMappedColumn,
	formatColumnName,
	IMPORT_FIELDS,
} from "../../utils/menuImport";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import ColumnSheet from "./ColumnSheet";

/** @param {{menuFile: ReturnType<import("../../hooks/useMenuImport").useMenuFile>}} props */
export default function ColumnMappingForm({ menuFile }) {
	const styles = useThemedStyles(createStyleSheet);
	const [editedField, setEditedField] = useState(IMPORT_FIELDS[0]);
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const { fileName, preview, isReading } = menuFile;
	const warning = describeEmptyPreview(preview);

	function openSheet(field) {
		setEditedField(field);
		setIsSheetVisible(true);
	}

	function handleSelect(columnIndex) {
		setIsSheetVisible(false);
		menuFile.setColumn(editedField.name, columnIndex);
	}

	return (
		<ScrollView contentContainerStyle={styles.content}>
			<ListCard>
				<ListRow
					icon="document-text-outline"
					title={fileName}
					trailing={
						<Button
							variant="text"
							size="small"
							label="Change"
							requiresConnection
							disabled={isReading}
							onPress={menuFile.pickFile}
						/>
					}
				/>
			</ListCard>
			{warning ? (
				<Banner tone="accent" icon="warning" message={warning} />
			) : (
				<AppText color="textSecondary">
					This is how we read your file. Tap a row to use a different column.
				</AppText>
			)}
			<ListCard>
				{IMPORT_FIELDS.map((field) => {
					const column = findMappedColumn(preview, field.name);
					return (
						<ListRow
							key={field.name}
							title={field.label}
							subtitle={column ? describeColumn(column) : "No column"}
							trailing={
								!column && field.isRequired ? <Badge tone="accent" label="Choose" /> : undefined
							}
							disabled={isReading}
							onPress={() => openSheet(field)}
						/>
					);
				})}
			</ListCard>
			<ColumnSheet
				isVisible={isSheetVisible}
				field={editedField}
				preview={preview}
				onSelect={handleSelect}
				onClose={() => setIsSheetVisible(false)}
			/>
		</ScrollView>
	);
}

function describeColumn(column) {
	const source = `From “${formatColumnName(column)}”`;
	return column.sample ? `${source}, like ${column.sample}` : source;
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
	});
}
