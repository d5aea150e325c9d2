import { FlatList, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount, formatDishCount } from "../../utils/formatCount";
import { isExistingItem } from "../../utils/menuImport";
import Banner from "../ui/Banner";
import Divider from "../ui/Divider";
import SectionHeader from "../ui/SectionHeader";
import PreviewItemRow from "./PreviewItemRow";

export default function PreviewItemList({ preview: { items, rowErrors }, onShowErrors }) {
	const styles = useThemedStyles(createStyleSheet);
	const existingCount = items.filter(isExistingItem).length;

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
		</View>
	);

	return (
		<FlatList
			data={items}
			renderItem={({ item }) => <PreviewItemRow item={item} />}
			ListHeaderComponent={header}
			ItemSeparatorComponent={Divider}
			contentContainerStyle={styles.content}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
		header: { gap: spacing.sm },
	});
}
