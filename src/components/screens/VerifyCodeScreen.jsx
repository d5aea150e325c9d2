import { useState } from "react";

import { useSignInMutation } from "../../hooks/useAuth";
import { playErrorHaptic } from "../../utils/haptics";
import { getSignInErrorMessage, SIGN_IN_CODE_LENGTH } from "../../utils/signIn";
import CodeInput from "../auth/CodeInput";
import OnboardingHeader from "../auth/OnboardingHeader";
import ResendCodeButton from "../auth/ResendCodeButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import FieldError from "../ui/FieldError";
import Screen from "../ui/Screen";

export default function VerifyCodeScreen({ route }) {
	const { email } = route.params;
	const [code, setCode] = useState("");
	const signInMutation = useSignInMutation();
	const { error, isPending } = signInMutation;
	const isCodeInvalid = error?.code === "invalid_code";

	function submitCode(completeCode) {
		signInMutation.mutate({ email, code: completeCode }, { onError: handleSignInError });
	}

	function handleSignInError(signInError) {
		playErrorHaptic();
		if (signInError.code === "invalid_code") {
			setCode("");
		}
	}

	function handleCodeChange(nextCode) {
		// Disabling the input instead would close the keyboard.
		if (isPending) {
			return;
		}
		setCode(nextCode);
		if (nextCode.length === SIGN_IN_CODE_LENGTH) {
			submitCode(nextCode);
		} else {
			signInMutation.reset();
		}
	}

	return (
		<Screen>
			<OnboardingHeader
				illustration="incoming-envelope"
				title="Check your inbox"
				message={
					<>
						Enter the six-digit code we sent to <AppText variant="bodyStrong">{email}</AppText>
					</>
				}
			/>
			<CodeInput code={code} onChange={handleCodeChange} isInvalid={isCodeInvalid} />
			{error && <FieldError message={getSignInErrorMessage(error)} />}
			{code.length === SIGN_IN_CODE_LENGTH && (
				<Button
					label={error ? "Try again" : "Signing in"}
					isLoading={!error}
					onPress={() => submitCode(code)}
				/>
			)}
			<ResendCodeButton
				email={email}
				shouldSkipCooldown={isCodeInvalid}
				onSent={() => handleCodeChange("")}
			/>
			<AppText variant="caption" color="textSecondary" align="center">
				No e-mail? Look in your spam folder.
			</AppText>
		</Screen>
	);
}
