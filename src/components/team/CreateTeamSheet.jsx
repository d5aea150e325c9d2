import { useForm } from "react-hook-form";

import { buildRequiredTextRules } from "../../constants/fieldRules";
import { useCreateTeamMutation } from "../../hooks/useTeams";
import { getErrorMessage } from "../../utils/getErrorMessage";
import BottomSheet from "../modals/BottomSheet";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";

const MAX_NAME_LENGTH = 80;
const NAME_RULES = buildRequiredTextRules("Give your team a name");

/**
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {(team: import("../../services/api/schema").TeamResponse) => void} props.onCreated
 * @param {() => void} props.onClose Also called after the team is created.
 */
export default function CreateTeamSheet({ isVisible, onCreated, onClose }) {
	const createMutation = useCreateTeamMutation();
	const { control, handleSubmit, reset } = useForm({ defaultValues: { name: "" } });

	function handleSuccess(team) {
		reset();
		onClose();
		onCreated(team);
	}

	const submitForm = handleSubmit(({ name }) => {
		// The return key stays enabled during the request.
		if (!createMutation.isPending) {
			createMutation.mutate(name.trim(), { onSuccess: handleSuccess });
		}
	});

	return (
		<BottomSheet
			isVisible={isVisible}
			title="New team"
			onClose={onClose}
			footer={
				<Button
					label="Create"
					requiresConnection
					isLoading={createMutation.isPending}
					onPress={submitForm}
				/>
			}
		>
			<FormTextField
				control={control}
				name="name"
				rules={NAME_RULES}
				label="Team name"
				placeholder="Design team, 4th floor…"
				hint="You'll get a code to share with your colleagues."
				autoFocus
				autoComplete="off"
				returnKeyType="done"
				maxLength={MAX_NAME_LENGTH}
				onSubmitEditing={submitForm}
			/>
			{createMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(createMutation.error)} />
			)}
		</BottomSheet>
	);
}
