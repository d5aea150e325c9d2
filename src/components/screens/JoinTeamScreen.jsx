import { useState } from "react";

import { useTeamPreviewQuery } from "../../hooks/useTeams";
import { parseInviteCode } from "../../utils/inviteCodes";
import InviteCodeForm from "../team/InviteCodeForm";
import TeamInvitationView from "../team/TeamInvitationView";
import TeamSkeleton from "../team/TeamSkeleton";
import Screen from "../ui/Screen";
import SkeletonGroup from "../ui/SkeletonGroup";

export default function JoinTeamScreen({ route }) {
	const linkedCode = route.params?.inviteCode ?? "";

	// A second link changes the parameter of the open screen; the key resets the text.
	return <JoinTeamSteps key={linkedCode} linkedCode={linkedCode} />;
}

function JoinTeamSteps({ linkedCode }) {
	const [text, setText] = useState(linkedCode);
	const inviteCode = parseInviteCode(text);
	const previewQuery = useTeamPreviewQuery(inviteCode);

	if (previewQuery.data) {
		return <TeamInvitationView teamPreview={previewQuery.data} inviteCode={inviteCode} />;
	}
	if (previewQuery.isLoading && text === linkedCode) {
		return (
			<Screen>
				<SkeletonGroup>
					<TeamSkeleton />
				</SkeletonGroup>
			</Screen>
		);
	}
	return <InviteCodeForm text={text} onChangeText={setText} previewQuery={previewQuery} />;
}
