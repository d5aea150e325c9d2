import { FlatList, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Divider from "../ui/Divider";

/**
 * A virtualized list of an imported file's unusable rows, with page margins. Other props go to
 * FlatList.
 *
 * @template {{rowNumber: number}} RowError
 * @param {object} props
 * @param {RowError[]} props.rowErrors
 * @param {(rowError: RowError) => string} props.describeRowError Returns the cause as user text.
 */
export default function RowErrorList({ rowErrors, describeRowError, ...listProps }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<FlatList
			data={rowErrors}
			renderItem={({ item: rowError }) => (
				<View accessible style={styles.row}>
					<Badge tone="danger" label={`Row ${rowError.rowNumber}`} />
					<AppText style={styles.cause}>{describeRowError(rowError)}</AppText>
				</View>
			)}
			ItemSeparatorComponent={Divider}
			contentContainerStyle={styles.content}
			{...listProps}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			paddingVertical: spacing.md,
		},
		cause: { flex: 1 },
	});
}
