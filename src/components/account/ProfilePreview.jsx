import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";

/**
 * The profile with the form's displayName, or with the saved one while that field is blank.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {import("../../services/api/schema").AccountResponse} props.account
 */
export default function ProfilePreview({ control, account }) {
	const styles = useThemedStyles(createStyleSheet);
	const displayName = useWatch({ control, name: "displayName" }).trim() || account.displayName;

	return (
		<Card style={styles.card}>
			<Avatar name={displayName} size={88} />
			<AppText variant="title" align="center" numberOfLines={2} style={styles.name}>
				{displayName}
			</AppText>
			<AppText color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
				{account.email}
			</AppText>
		</Card>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: {
			alignItems: "center",
			marginBottom: spacing.xs,
			paddingVertical: spacing.xxl,
			borderRadius: radii.hero,
		},
		name: { marginTop: spacing.md },
	});
}
