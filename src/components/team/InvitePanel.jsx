import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useServices } from "../../hooks/useServices";
import { playImpactHaptic } from "../../utils/haptics";
import { buildInvitation } from "../../utils/inviteCodes";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import InviteCodeCard from "./InviteCodeCard";
import RotateInviteCodeAction from "./RotateInviteCodeAction";

/**
 * The invite code of team, and the buttons that share, copy and rotate it.
 *
 * @param {{team: import("../../services/api/schema").TeamResponse}} props
 */
export default function InvitePanel({ team }) {
	const { sharingService } = useServices();
	const shareMutation = useMutation({
		mutationFn: () => sharingService.shareText(buildInvitation(team)),
	});

	return (
		<>
			<InviteCodeCard inviteCode={team.inviteCode} />
			{shareMutation.isError && (
				<Banner tone="danger" message="Sharing didn't open. Copy the code instead." />
			)}
			<Button icon="share-outline" label="Share invite" onPress={() => shareMutation.mutate()} />
			<CopyCodeButton key={team.inviteCode} inviteCode={team.inviteCode} />
			{team.isOwner && <RotateInviteCodeAction team={team} />}
		</>
	);
}

// The label confirms the copy, because a toast would be under InviteSheet.
function CopyCodeButton({ inviteCode }) {
	const [isCopied, setIsCopied] = useState(false);
	useAnnouncement(isCopied ? "Copied" : null);

	async function copyCode() {
		setIsCopied(await setStringAsync(inviteCode));
		playImpactHaptic();
	}

	return (
		<Button
			variant="secondary"
			icon={isCopied ? "checkmark" : "copy-outline"}
			label={isCopied ? "Copied" : "Copy code"}
			onPress={copyCode}
		/>
	);
}
