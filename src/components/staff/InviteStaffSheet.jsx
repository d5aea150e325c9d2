import { useController, useForm } from "react-hook-form";

import { EMAIL_RULES } from "../../constants/fieldRules";
import { useInviteStaffMutation } from "../../hooks/useStaff";
import { showToast } from "../../stores/useToastStore";
import { describeStaffInviteError, STAFF_ROLES } from "../../utils/staffMessages";
import BottomSheet from "../modals/BottomSheet";
import Button from "../ui/Button";
import FieldLabel from "../ui/FieldLabel";
import FormTextField from "../ui/FormTextField";
import ListCard from "../ui/ListCard";
import OptionRow from "../ui/OptionRow";

/**
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose Also called after the invitation is sent.
 */
export default function InviteStaffSheet({ restaurantId, isVisible, onClose }) {
	const inviteMutation = useInviteStaffMutation(restaurantId);
	const { control, handleSubmit, reset, setError } = useForm({
		defaultValues: { email: "", isOwner: false },
	});
	const { field: ownerField } = useController({ control, name: "isOwner" });

	function handleSuccess({ email }) {
		reset();
		onClose();
		showToast({ tone: "success", title: "Invitation sent", message: email });
	}

	function showError(error) {
		setError("email", { message: describeStaffInviteError(error) });
	}

	const submitForm = handleSubmit(({ email, isOwner }) =>
		inviteMutation.mutate(
			{ email: email.trim(), isOwner },
			{ onSuccess: handleSuccess, onError: showError },
		),
	);

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Invite someone"
			onClose={onClose}
			footer={
				<Button
					label="Send invitation"
					requiresConnection
					isLoading={inviteMutation.isPending}
					onPress={submitForm}
				/>
			}
		>
			<FormTextField
				control={control}
				name="email"
				rules={EMAIL_RULES}
				label="Their e-mail"
				placeholder="name@example.com"
				hint="They sign in with it to accept."
				icon="mail-outline"
				inputMode="email"
				autoComplete="off"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="done"
			/>
			<FieldLabel>Role</FieldLabel>
			<ListCard role="radiogroup" aria-label="Role">
				{STAFF_ROLES.map(({ isOwner, label, permissions }) => (
					<OptionRow
						key={label}
						label={label}
						description={permissions}
						isSelected={isOwner === ownerField.value}
						onPress={() => ownerField.onChange(isOwner)}
					/>
				))}
			</ListCard>
		</BottomSheet>
	);
}
