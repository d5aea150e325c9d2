import { getStringAsync } from "expo-clipboard";
import { useState } from "react";

import { getErrorMessage } from "../../utils/getErrorMessage";
import { parseInviteCode } from "../../utils/inviteCodes";
import Button from "../ui/Button";
import Illustration from "../ui/Illustration";
import Screen from "../ui/Screen";
import StatusGlow from "../ui/StatusGlow";
import TextField from "../ui/TextField";
import TeamHeading from "./TeamHeading";

/**
 * JoinTeam until its text identifies a team.
 *
 * @param {object} props
 * @param {string} props.text
 * @param {(text: string) => void} props.onChangeText
 * @param {import("@tanstack/react-query").UseQueryResult} props.previewQuery For the code in text.
 */
export default function InviteCodeForm({ text, onChangeText, previewQuery }) {
	const [validationMessage, setValidationMessage] = useState(null);
	const inviteCode = parseInviteCode(text);
	const previewMessage = previewQuery.error && getErrorMessage(previewQuery.error);

	function handleChangeText(newText) {
		setValidationMessage(null);
		onChangeText(newText);
	}

	async function pasteCode() {
		const pastedCode = parseInviteCode(await getStringAsync());
		if (pastedCode) {
			handleChangeText(pastedCode);
		} else {
			setValidationMessage("Copy the code or the invite link first");
		}
	}

	function submitCode() {
		if (inviteCode) {
			previewQuery.refetch();
		} else {
			setValidationMessage("A code has 6 letters and numbers");
		}
	}

	return (
		<Screen
			background={<StatusGlow tone="info" />}
			footer={
				<Button
					label="Find team"
					requiresConnection
					isLoading={previewQuery.isFetching}
					onPress={submitCode}
				/>
			}
		>
			<TeamHeading
				image={<Illustration name="handshake" size={64} />}
				title="Join a team"
				subtitle="Ask a colleague for its code."
			/>
			<TextField
				label="Invite code"
				icon="key-outline"
				placeholder="6 letters and numbers"
				value={inviteCode ?? text}
				errorMessage={validationMessage ?? previewMessage}
				autoFocus={text === ""}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="go"
				onChangeText={handleChangeText}
				onSubmitEditing={submitCode}
			/>
			<Button
				variant="text"
				size="small"
				icon="clipboard-outline"
				label="Paste a code or link"
				onPress={pasteCode}
			/>
		</Screen>
	);
}
