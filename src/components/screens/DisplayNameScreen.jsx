import { useForm } from "react-hook-form";

import { useUpdateAccountMutation } from "../../hooks/useAccount";
import { getErrorMessage } from "../../utils/getErrorMessage";
import DisplayNameField from "../account/DisplayNameField";
import OnboardingHeader from "../auth/OnboardingHeader";
import SwitchAccountButton from "../auth/SwitchAccountButton";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";

export default function DisplayNameScreen() {
	const { control, handleSubmit } = useForm({ defaultValues: { displayName: "" } });
	const accountMutation = useUpdateAccountMutation();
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
			<DisplayNameField control={control} isLabelHidden autoFocus onSubmitEditing={submitForm} />
			{accountMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(accountMutation.error)} />
			)}
			<Button
				label="Continue"
				requiresConnection
				isLoading={accountMutation.isPending}
				onPress={submitForm}
			/>
			<SwitchAccountButton />
		</Screen>
	);
}
