import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import IconButton from "../ui/IconButton";
import SearchField from "../ui/SearchField";
import { SEARCH_PLACEHOLDER } from "./searchPlaceholder";

/** The back button and the search field. Props go to TextField. */
export default function SearchHeader(textFieldProps) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.header}>
			<IconButton
				icon="chevron-back"
				iconSize={24}
				label="Back"
				onPress={() => navigation.goBack()}
			/>
			<SearchField
				label="Search"
				placeholder={SEARCH_PLACEHOLDER}
				autoFocus
				style={styles.field}
				{...textFieldProps}
			/>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: {
			flexDirection: "row",
			alignItems: "center",
			paddingRight: spacing.page,
			paddingVertical: spacing.sm,
			paddingLeft: spacing.xs,
		},
		field: { flex: 1 },
	});
}
