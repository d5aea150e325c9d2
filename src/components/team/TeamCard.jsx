import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatTeamSize } from "../../utils/teamMessages";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import InviteButton from "./InviteButton";
import MemberAvatars from "./MemberAvatars";

/** @param {{team: import("../../services/api/schema").TeamResponse}} props */
export default function TeamCard({ team }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card isPadded={false}>
			<AppPressable
				onPress={() => navigation.navigate("Team", { teamId: team.id })}
				style={styles.summary}
			>
				<View style={styles.header}>
					<View style={styles.texts}>
						<AppText variant="subheading" numberOfLines={2}>
							{team.name}
						</AppText>
						<AppText variant="caption" color="textSecondary">
							{formatTeamSize(team)}
						</AppText>
					</View>
					<Icon name="chevron-forward" size={18} color="textSecondary" />
				</View>
				<MemberAvatars team={team} size={38} />
			</AppPressable>
			{/* A screen reader can't reach a button that is nested in another. */}
			<InviteButton team={team} style={styles.inviteButton} />
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: { gap: spacing.md, padding: spacing.lg },
		header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1 },
		inviteButton: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
	});
}
