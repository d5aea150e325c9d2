import { useForm } from "react-hook-form";

import { useUpdateCompanyMutation } from "../../hooks/useCompany";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { showToast } from "../../stores/useToastStore";
import { getErrorMessage } from "../../utils/getErrorMessage";
import DiscardDialog from "../modals/DiscardDialog";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import CompanyFields from "./CompanyFields";

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function CompanySettingsForm({ company }) {
	const updateMutation = useUpdateCompanyMutation(company.id);
	const {
		control,
		handleSubmit,
		formState: { isDirty, dirtyFields },
	} = useForm({ defaultValues: { name: company.name, timeZone: company.timeZone } });
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(isDirty);

	function handleSaved() {
		showToast({ tone: "success", title: "Settings saved" });
		goBackWithoutConfirmation();
	}

	const submitForm = handleSubmit(({ name, timeZone }) => {
		// Only the edited fields are sent, so that another admin's edits are kept.
		const changes = {
			...(dirtyFields.name && { name: name.trim() }),
			...(dirtyFields.timeZone && { timeZone }),
		};
		updateMutation.mutate(changes, { onSuccess: handleSaved });
	});

	const footer = (
		<>
			{updateMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(updateMutation.error)} />
			)}
			<Button
				label="Save changes"
				requiresConnection
				disabled={!isDirty}
				isLoading={updateMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<Screen title="Company settings" footer={footer}>
			<CompanyFields control={control} isTimeZoneLocked={company.isTimeZoneLocked} />
			<DiscardDialog message="The settings will stay as they were." {...dialogProps} />
		</Screen>
	);
}
