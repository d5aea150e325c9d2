import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import CopyMenuButton from "../menuImport/CopyMenuButton";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";

export default function EmptyMenu({ restaurant }) {
	const { id: restaurantId, isOwner } = restaurant;
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<ScrollView contentContainerStyle={styles.content}>
			<EmptyStateView
				illustration="fork-and-knife-with-plate"
				title="No dishes yet"
				message={
					isOwner
						? "Add them one by one, or bring in a spreadsheet or a Square export."
						: "They'll show up here once the owner adds them."
				}
			/>
			{isOwner && (
				<>
					<Button
						label="Add a dish"
						icon="add"
						onPress={() => navigation.navigate("MenuItemEditor", { restaurantId })}
					/>
					<Button
						label="Import a file"
						icon="document-text-outline"
						variant="secondary"
						onPress={() => navigation.navigate("MenuImport", { restaurantId })}
					/>
					<CopyMenuButton restaurant={restaurant} />
				</>
			)}
		</ScrollView>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.md, padding: spacing.page },
	});
}
