import { useForm } from "react-hook-form";

import { useAccountQuery, useUpdateAccountMutation } from "../../hooks/useAccount";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { getErrorMessage } from "../../utils/getErrorMessage";
import DisplayNameField from "../account/DisplayNameField";
import ConfirmDialog from "../modals/ConfirmDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";

export default function EditProfileScreen() {
	const { data: account } = useAccountQuery();
	const accountMutation = useUpdateAccountMutation();
	const { control, formState, handleSubmit } = useForm({
		defaultValues: { displayName: account.displayName },
	});
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(formState.isDirty);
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
			<DisplayNameField control={control} onSubmitEditing={submitForm} />
			<AppText variant="caption" color="textSecondary">
				Restaurants see this name on your orders.
			</AppText>
			<ListCard>
				<ListRow
					icon="mail-outline"
					title={account.email}
					subtitle="You sign in with this e-mail, so it can't be changed."
				/>
			</ListCard>
			<ConfirmDialog
				isDestructive
				title="Discard your changes?"
				message="Your name will stay as it was."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				{...dialogProps}
			/>
		</Screen>
	);
}
