import { useForm } from "react-hook-form";

import { EMAIL_RULES, INVALID_EMAIL_MESSAGE } from "../../constants/fieldRules";
import { useRequestSignInCodeMutation } from "../../hooks/useAuth";
import { getSignInErrorMessage } from "../../utils/signIn";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";

/**
 * Requests a sign-in code for the typed address.
 *
 * @param {{onCodeSent: (email: string) => void}} props
 */
export default function EmailForm({ onCodeSent }) {
	const { control, handleSubmit, setError } = useForm({ defaultValues: { email: "" } });
	const codeMutation = useRequestSignInCodeMutation();

	function showError(error) {
		const isInvalid = error.code === "validation_failed";
		setError("email", {
			message: isInvalid ? INVALID_EMAIL_MESSAGE : getSignInErrorMessage(error),
		});
	}

	const submitForm = handleSubmit((values) => {
		const email = values.email.trim();
		codeMutation.mutate(email, { onSuccess: () => onCodeSent(email), onError: showError });
	});

	return (
		<>
			<FormTextField
				control={control}
				name="email"
				rules={EMAIL_RULES}
				label="Your e-mail"
				isLabelHidden
				icon="mail-outline"
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
				onSubmitEditing={codeMutation.isPending ? undefined : submitForm}
			/>
			<Button
				label="Send me a code"
				requiresConnection
				isLoading={codeMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);
}
