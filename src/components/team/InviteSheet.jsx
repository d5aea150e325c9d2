import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useServices } from "../../hooks/useServices";
import { playImpactHaptic } from "../../utils/haptics";
import { buildInvitation } from "../../utils/inviteCodes";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import InviteCodeCard from "./InviteCodeCard";
import RotateInviteCodeAction from "./RotateInviteCodeAction";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").TeamResponse} props.team
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function InviteSheet({ team, isVisible, onClose }) {
	const { sharingService } = useServices();
	const shareMutation = useMutation({
		mutationFn: () => sharingService.shareText(buildInvitation(team)),
	});

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Invite colleagues"
			onClose={onClose}
			onHidden={shareMutation.reset}
		>
			<InviteCodeCard inviteCode={team.inviteCode} />
			<AppText color="textSecondary" align="center">
				{`Anyone with this code can join ${team.name}.`}
			</AppText>
			{shareMutation.isError && (
				<Banner tone="danger" message="Sharing didn't open. Copy the code instead." />
			)}
			<Button icon="share-outline" label="Share invite" onPress={() => shareMutation.mutate()} />
			<CopyCodeButton key={team.inviteCode} inviteCode={team.inviteCode} />
			{team.isOwner && <RotateInviteCodeAction team={team} />}
		</BottomSheet>
	);
}

// The label confirms the copy, because a toast would be under the sheet.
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
