import { useForm } from "react-hook-form";

import { useAccountQuery, useUpdateAccountMutation } from "../../hooks/useAccount";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useIsFormPreviewVisible } from "../../hooks/useIsFormPreviewVisible";
import { getErrorMessage } from "../../utils/getErrorMessage";
import DisplayNameField from "../account/DisplayNameField";
import ProfilePreview from "../account/ProfilePreview";
import DiscardDialog from "../modals/DiscardDialog";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";

export default function EditProfileScreen() {
	const { data: account } = useAccountQuery();
	const accountMutation = useUpdateAccountMutation();
	const { control, formState, handleSubmit } = useForm({
		defaultValues: { displayName: account.displayName },
	});
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(formState.isDirty);
	const isPreviewVisible = useIsFormPreviewVisible();
	const submitForm = handleSubmit(({ displayName }) =>
		accountMutation.mutate(
			{ displayName: displayName.trim() },
			{ onSuccess: goBackWithoutConfirmation },
		),
	);

	const footer = (
		<>
			{accountMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(accountMutation.error)} />
			)}
			<Button
				label="Save"
				requiresConnection
				isLoading={accountMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<Screen title="Edit profile" footer={footer}>
			{isPreviewVisible && <ProfilePreview control={control} account={account} />}
			<DisplayNameField
				control={control}
				hint="Restaurants and your teams see this name."
				onSubmitEditing={submitForm}
			/>
			<Banner
				tone="neutral"
				icon="lock-closed"
				message="You sign in with your e-mail, so it can't be changed."
			/>
			<DiscardDialog message="Your name will stay as it was." {...dialogProps} />
		</Screen>
	);
}
