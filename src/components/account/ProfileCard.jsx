import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

/**
 * @param {object} props
 * @param {{displayName: string, email: string}} props.account
 * @param {() => void} props.onEdit
 */
export default function ProfileCard({ account, onEdit }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card accessibilityHint="Edits your profile" onPress={onEdit} style={styles.card}>
			<Avatar name={account.displayName} size={56} />
			<View style={styles.texts}>
				<AppText variant="heading" numberOfLines={2}>
					{account.displayName}
				</AppText>
				<AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
					{account.email}
				</AppText>
			</View>
			<Icon name="create-outline" color="accent" />
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1 },
	});
}
