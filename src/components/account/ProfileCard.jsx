import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";

/** @param {{account: {displayName: string, email: string}}} props */
export default function ProfileCard({ account }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card style={styles.card}>
			<Avatar name={account.displayName} size={56} />
			<View style={styles.texts}>
				<AppText variant="heading">{account.displayName}</AppText>
				<AppText color="textSecondary">{account.email}</AppText>
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
		texts: { flex: 1 },
	});
}
