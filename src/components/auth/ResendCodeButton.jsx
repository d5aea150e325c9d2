import { useState } from "react";

import { useRequestSignInCodeMutation } from "../../hooks/useAuth";
import { useNow } from "../../hooks/useNow";
import { showToast } from "../../stores/useToastStore";
import { getSignInErrorMessage } from "../../utils/signIn";
import { formatCountdown } from "../../utils/time";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

const COOLDOWN_MS = 20_000;

/**
 * Requests another sign-in code. It is disabled for COOLDOWN_MS after mounting and after each send.
 *
 * @param {object} props
 * @param {string} props.email
 * @param {boolean} props.shouldSkipCooldown
 * @param {() => void} props.onSent
 */
export default function ResendCodeButton({ email, shouldSkipCooldown, onSent }) {
	const codeMutation = useRequestSignInCodeMutation();
	const nowMs = useNow(1000);
	const [sentAtMs, setSentAtMs] = useState(nowMs);
	const remainingMs = sentAtMs + COOLDOWN_MS - nowMs;
	const isInCooldown = remainingMs > 0 && !shouldSkipCooldown;

	function handleSent() {
		setSentAtMs(nowMs);
		showToast({ tone: "success", title: "New code sent", message: "Use the latest e-mail." });
		onSent();
	}

	return (
		<>
			<Button
				label={isInCooldown ? `Resend code in ${formatCountdown(remainingMs)}` : "Resend code"}
				variant="text"
				size="small"
				disabled={isInCooldown}
				requiresConnection
				isLoading={codeMutation.isPending}
				onPress={() => codeMutation.mutate(email, { onSuccess: handleSent })}
			/>
			{codeMutation.isError && (
				<Banner tone="danger" message={getSignInErrorMessage(codeMutation.error)} />
			)}
		</>
	);
}
