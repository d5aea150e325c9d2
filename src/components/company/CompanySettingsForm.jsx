import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useUpdateCompanyMutation } from "../../hooks/useCompany";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showToast } from "../../stores/useToastStore";
import { formatCount } from "../../utils/formatCount";
import { getErrorMessage } from "../../utils/getErrorMessage";
import DiscardDialog from "../modals/DiscardDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import Thumbnail from "../ui/Thumbnail";
import CompanyFields from "./CompanyFields";

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function CompanySettingsForm({ company }) {
	const styles = useThemedStyles(createStyleSheet);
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
			<View accessible style={styles.summary}>
				<Thumbnail name={company.name} illustration="office-building" size={88} />
				<AppText variant="title" align="center" style={styles.name}>
					{company.name}
				</AppText>
				<AppText color="textSecondary">{formatCount(company.memberCount, "member")}</AppText>
			</View>
			<CompanyFields control={control} isTimeZoneLocked={company.isTimeZoneLocked} />
			<DiscardDialog message="The settings will stay as they were." {...dialogProps} />
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: { alignItems: "center", paddingVertical: spacing.sm },
		name: { marginTop: spacing.sm },
	});
}
