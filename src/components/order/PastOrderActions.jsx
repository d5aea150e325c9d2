import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Button from "../ui/Button";
import ReorderButton from "./ReorderButton";

/**
 * Reorder for an inactive order. If the restaurant refused it, the main action leads to Home.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function PastOrderActions({ order }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const isRefused = order.rejectionCause === "staff" || order.rejectionCause === "timeout";

	if (!isRefused) {
		return <ReorderButton order={order} />;
	}
	return (
		<View style={styles.actions}>
			<ReorderButton order={order} variant="secondary" style={styles.button} />
			<Button
				label="Find another place"
				onPress={() => navigation.popTo("CustomerTabs", { screen: "Home" })}
				style={styles.button}
			/>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
		button: { flexGrow: 1 },
	});
}
