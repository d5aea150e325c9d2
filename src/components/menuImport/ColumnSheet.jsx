import { View } from "react-native";

import { findMappedColumn, formatColumnName } from "../../utils/menuImport";
import BottomSheet from "../modals/BottomSheet";
import OptionRow from "../ui/OptionRow";

/** Selects the column for `field`. `onSelect` gets its index, or null for no column. */
export default function ColumnSheet({ isVisible, field, preview, onSelect, onClose }) {
	const mappedColumn = findMappedColumn(preview, field.name);

	return (
		<BottomSheet isVisible={isVisible} title={`${field.label} column`} onClose={onClose}>
			<View role="radiogroup">
				{!field.isRequired && (
					<OptionRow
						label="Don't import"
						isSelected={!mappedColumn}
						onPress={() => onSelect(null)}
					/>
				)}
				{preview.columns.map((column) => (
					<OptionRow
						key={column.index}
						label={formatColumnName(column)}
						description={column.sample || "Empty"}
						isSelected={column === mappedColumn}
						onPress={() => onSelect(column.index)}
					/>
				))}
			</View>
		</BottomSheet>
	);
}
