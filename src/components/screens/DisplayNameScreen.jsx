import { useForm } from "react-hook-form";

import { DISPLAY_NAME_RULES, MAX_DISPLAY_NAME_LENGTH } from "../../constants/fieldRules";
import { useUpdateAccountMutation } from "../../hooks/useAccount";
import { useSignOutMutation } from "../../hooks/useAuth";
import { getErrorMessage } from "../../utils/getErrorMessage";
import OnboardingHeader from "../auth/OnboardingHeader";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";

export default function DisplayNameScreen() {
	const { control, handleSubmit } = useForm({ defaultValues: { displayName: "" } });
	const accountMutation = useUpdateAccountMutation();
	const signOutMutation = useSignOutMutation();
	const submitForm = handleSubmit(({ displayName }) =>
		accountMutation.mutate({ displayName: displayName.trim() }),
	);

	return (
		<Screen headerVariant="none">
			<OnboardingHeader
				illustration="shopping-bags"
				title="What should we call you?"
				message="Restaurants see this name on your orders, so the right bag goes to the right person."
			/>
			<FormTextField
				control={control}
				name="displayName"
				rules={DISPLAY_NAME_RULES}
				label="Your name"
				isLabelHidden
				icon="person-outline"
				maxLength={MAX_DISPLAY_NAME_LENGTH}
				autoFocus
				autoComplete="name"
				autoCapitalize="words"
				autoCorrect={false}
				enterKeyHint="done"
				onSubmitEditing={submitForm}
			/>
			{accountMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(accountMutation.error)} />
			)}
			<Button label="Continue" isLoading={accountMutation.isPending} onPress={submitForm} />
			<Button
				label="Use another e-mail"
				variant="text"
				size="small"
				isLoading={signOutMutation.isPending}
				onPress={() => signOutMutation.mutate()}
			/>
		</Screen>
	);
}
