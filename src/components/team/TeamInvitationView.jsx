import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useJoinTeamMutation } from "../../hooks/useTeams";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showToast } from "../../stores/useToastStore";
import { formatCount } from "../../utils/formatCount";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playSuccessHaptic } from "../../utils/haptics";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import StatusGlow from "../ui/StatusGlow";
import TeamHeading from "./TeamHeading";

/**
 * JoinTeam once the team is known. Joining shows the user's name to the team, so it takes a press.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").TeamPreview} props.teamPreview
 * @param {string} props.inviteCode
 */
export default function TeamInvitationView({ teamPreview, inviteCode }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const joinMutation = useJoinTeamMutation();

	function openTeam(team) {
		playSuccessHaptic();
		showToast({ tone: "success", title: `You're in ${team.name}` });
		navigation.popTo("Team", { teamId: team.id });
	}

	const footer = (
		<>
			{joinMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(joinMutation.error)} />
			)}
			<Button
				label="Join team"
				requiresConnection
				isLoading={joinMutation.isPending}
				onPress={() => joinMutation.mutate(inviteCode, { onSuccess: openTeam })}
			/>
		</>
	);

	return (
		<Screen background={<StatusGlow tone="info" />} footer={footer}>
			<View style={styles.content}>
				<TeamHeading
					image={<Illustration name="party-popper" size={112} />}
					title={`Join ${teamPreview.name}?`}
					subtitle={`You're invited · ${formatCount(teamPreview.memberCount, "member")}`}
				/>
				<ListCard>
					<ListRow
						leading={<Illustration name="takeout-box" />}
						title="Lunch comes to you"
						subtitle="Add your order when a teammate heads out."
					/>
					<ListRow
						leading={<Illustration name="credit-card" />}
						title="You pay for your own"
						subtitle="Nobody splits a bill."
					/>
					<ListRow
						leading={<Illustration name="locked" />}
						title="What the team sees"
						subtitle="Your name and what you order in a run. Never your card or what you pay."
					/>
				</ListCard>
			</View>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, paddingBottom: spacing.xxl },
	});
}
