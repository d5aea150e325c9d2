import { StyleSheet, View } from "react-native";

import { useTeamMembersQuery } from "../../hooks/useTeams";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Avatar from "../ui/Avatar";
import Skeleton from "../ui/Skeleton";

const MAX_AVATAR_COUNT = 4;
const OVERLAP_RATIO = 0.15;

/**
 * Overlapping avatars of the first members of team.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").TeamResponse} props.team
 * @param {number} props.size
 */
export default function MemberAvatars({ team, size }) {
	const styles = useThemedStyles(createStyleSheet);
	const members = useTeamMembersQuery(team.id).data?.pages[0].items ?? [];
	const overlapStyle = { marginLeft: -size * OVERLAP_RATIO };

	return (
		<View style={styles.row}>
			{Array.from({ length: Math.min(team.memberCount, MAX_AVATAR_COUNT) }, (_, index) => (
				<View key={index} style={[styles.outline, index > 0 && overlapStyle]}>
					{members[index] ? (
						<Avatar name={members[index].displayName} size={size} />
					) : (
						<Skeleton width={size} height={size} radius="pill" />
					)}
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ colors, radii }) {
	return StyleSheet.create({
		row: { flexDirection: "row" },
		outline: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.surface },
	});
}
