import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatTeamSize } from "../../utils/teamMessages";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import SegmentedControl from "../ui/SegmentedControl";
import InviteSheet from "./InviteSheet";
import TeamMemberList from "./TeamMemberList";
import TeamRunList from "./TeamRunList";

const SECTIONS = [
	{ value: "runs", label: "Runs" },
	{ value: "members", label: "Members" },
];

/** @param {{team: import("../../services/api/schema").TeamResponse}} props */
export default function TeamOverview({ team }) {
	const styles = useThemedStyles(createStyleSheet);
	const [section, setSection] = useState("runs");
	const [isInviteSheetVisible, setIsInviteSheetVisible] = useState(false);
	const openInviteSheet = () => setIsInviteSheetVisible(true);

	return (
		<>
			<View style={styles.header}>
				<View style={styles.summary}>
					<Avatar name={team.name} size={56} />
					<View style={styles.texts}>
						<AppText role="heading" variant="heading" numberOfLines={2}>
							{team.name}
						</AppText>
						<AppText color="textSecondary">{formatTeamSize(team)}</AppText>
					</View>
				</View>
				<View style={styles.controls}>
					<SegmentedControl
						label="Team sections"
						options={SECTIONS}
						value={section}
						onChange={setSection}
						style={styles.sections}
					/>
					<Button
						variant="secondary"
						size="small"
						icon="person-add"
						label="Invite"
						onPress={openInviteSheet}
					/>
				</View>
			</View>
			{section === "runs" ? (
				<TeamRunList team={team} onInvite={openInviteSheet} />
			) : (
				<TeamMemberList team={team} />
			)}
			<InviteSheet
				team={team}
				isVisible={isInviteSheetVisible}
				onClose={() => setIsInviteSheetVisible(false)}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
		summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1 },
		controls: { flexDirection: "row", gap: spacing.sm },
		sections: { flex: 1 },
	});
}
