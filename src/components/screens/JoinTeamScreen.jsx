import { getStringAsync } from "expo-clipboard";
import { useForm } from "react-hook-form";

import { useJoinTeamMutation } from "../../hooks/useTeams";
import { showToast } from "../../stores/useToastStore";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playSuccessHaptic } from "../../utils/haptics";
import { parseInviteCode } from "../../utils/inviteCodes";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Illustration from "../ui/Illustration";
import Screen from "../ui/Screen";

const INVITE_CODE_RULES = {
	validate: (text) => parseInviteCode(text) !== null || "A code has 6 letters and numbers",
};

/** An invite link only fills in the code: joining shows the user's name to the team, so it takes a press. */
export default function JoinTeamScreen({ navigation, route }) {
	const linkedCode = route.params?.inviteCode ?? "";
	const joinMutation = useJoinTeamMutation();
	const { control, handleSubmit, setError, setValue } = useForm({
		values: { inviteCode: formatInviteCode(linkedCode) },
	});

	function openTeam(team) {
		playSuccessHaptic();
		showToast({ tone: "success", title: `You're in ${team.name}` });
		navigation.popTo("Team", { teamId: team.id });
	}

	async function pasteCode() {
		const inviteCode = parseInviteCode(await getStringAsync());
		if (inviteCode) {
			setValue("inviteCode", inviteCode, { shouldValidate: true });
		} else {
			setError("inviteCode", { message: "Copy the code or the invite link first" });
		}
	}

	const submitForm = handleSubmit(({ inviteCode }) =>
		joinMutation.mutate(inviteCode, {
			onSuccess: openTeam,
			onError: (error) => setError("inviteCode", { message: getErrorMessage(error) }),
		}),
	);

	const footer = (
		<>
			<Button
				label="Join team"
				requiresConnection
				isLoading={joinMutation.isPending}
				onPress={submitForm}
			/>
			{linkedCode ? (
				<Button variant="text" size="small" label="Not now" onPress={() => navigation.goBack()} />
			) : null}
		</>
	);

	return (
		<Screen footer={footer}>
			<Illustration name={linkedCode ? "incoming-envelope" : "handshake"} size={64} />
			<AppText role="heading" variant="title">
				{linkedCode ? "Join this team?" : "Join a team"}
			</AppText>
			<AppText color="textSecondary">
				{linkedCode
					? "You've been invited to order together. Only join if you know who sent the link."
					: "Ask a colleague for the code or link."}
			</AppText>
			<FormTextField
				control={control}
				name="inviteCode"
				rules={INVITE_CODE_RULES}
				formatText={formatInviteCode}
				label="Invite code"
				icon="key-outline"
				placeholder="6 letters and numbers"
				autoFocus={!linkedCode}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="go"
				onSubmitEditing={submitForm}
			/>
			{!linkedCode && (
				<Button
					variant="secondary"
					size="small"
					icon="clipboard-outline"
					label="Paste"
					onPress={pasteCode}
				/>
			)}
			<Banner
				tone="neutral"
				icon="lock-closed"
				message="Teammates see your name and what you order in a run. They never see your card or what you pay."
			/>
		</Screen>
	);
}

function formatInviteCode(text) {
	return parseInviteCode(text) ?? text;
}
