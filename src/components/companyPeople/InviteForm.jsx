import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, ScrollView, StyleSheet } from "react-native";

import { useInvitePeopleMutation } from "../../hooks/useCompanyInvitations";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useRoster } from "../../hooks/useRoster";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showToast } from "../../stores/useToastStore";
import { formatPersonCount } from "../../utils/formatCount";
import { parseEmailList } from "../../utils/parseEmailList";
import {
	describeInviteError,
	getInviteToast,
	validateEmailList,
} from "../../utils/sentInvitations";
import DiscardDialog from "../modals/DiscardDialog";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";
import InvitationSteps from "./InvitationSteps";
import MealPlanSheet from "./MealPlanSheet";
import RosterPicker from "./RosterPicker";
import RosterPreview from "./RosterPreview";

const SOURCE_OPTIONS = [
	{ value: "text", label: "Type or paste" },
	{ value: "file", label: "From a file" },
];

/** @param {{companyId: string, initialMealPlanId?: string}} props */
export default function InviteForm({ companyId, initialMealPlanId }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const inviteMutation = useInvitePeopleMutation(companyId);
	const roster = useRoster(companyId);
	const [source, setSource] = useState("text");
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const { control, handleSubmit } = useForm({ defaultValues: { emailList: "" } });
	const emailList = useWatch({ control, name: "emailList" });
	const typedEmails = useMemo(() => parseEmailList(emailList).emails, [emailList]);
	const isTextSource = source === "text";
	const emails = isTextSource ? typedEmails : [...roster.selectedEmails];
	const hasInput = emailList.trim() !== "" || roster.preview !== null;
	const { dialogProps } = useDiscardConfirmation(hasInput && !inviteMutation.isSuccess);

	const closeSheet = () => setIsSheetVisible(false);

	function openSheet() {
		Keyboard.dismiss();
		inviteMutation.reset();
		setIsSheetVisible(true);
	}

	function handleSheetHidden() {
		if (inviteMutation.isSuccess) {
			showToast(getInviteToast(inviteMutation.data, inviteMutation.variables.mealPlanId));
			navigation.popTo("CompanyPortal", { tab: "people", peopleSection: "invitations" });
		}
	}

	const continueButton = (
		<Button
			label="Continue"
			trailingLabel={emails.length > 0 ? formatPersonCount(emails.length) : undefined}
			requiresConnection
			disabled={!isTextSource && (emails.length === 0 || roster.isReading)}
			onPress={isTextSource ? handleSubmit(openSheet) : openSheet}
		/>
	);

	return (
		<Screen
			title="Invite people"
			isScrollable={false}
			footer={(isTextSource || roster.preview) && continueButton}
		>
			<SegmentedControl
				label="Where the addresses come from"
				options={SOURCE_OPTIONS}
				value={source}
				onChange={setSource}
				style={styles.sourceControl}
			/>
			{!isTextSource && roster.preview ? (
				<RosterPreview roster={roster} />
			) : (
				<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
					{isTextSource ? <EmailListField control={control} /> : <RosterPicker roster={roster} />}
					<InvitationSteps />
				</ScrollView>
			)}
			<MealPlanSheet
				isVisible={isSheetVisible}
				companyId={companyId}
				title={`Invite ${formatPersonCount(emails.length)}`}
				message="Choose the plan they start on."
				confirmLabel={emails.length === 1 ? "Send invitation" : "Send invitations"}
				initialMealPlanId={initialMealPlanId}
				isLoading={inviteMutation.isPending}
				errorMessage={
					inviteMutation.error &&
					describeInviteError(inviteMutation.error, inviteMutation.variables.emails)
				}
				onConfirm={(mealPlanId) =>
					inviteMutation.mutate({ emails, mealPlanId }, { onSuccess: closeSheet })
				}
				onClose={closeSheet}
				onHidden={handleSheetHidden}
			/>
			<DiscardDialog
				title="Discard this list?"
				message="Nobody on it has been invited yet."
				{...dialogProps}
			/>
		</Screen>
	);
}

function EmailListField({ control }) {
	return (
		<FormTextField
			control={control}
			name="emailList"
			rules={{ validate: validateEmailList }}
			label="E-mail addresses"
			placeholder={"kim@example.com\nAlex Chen <alex@example.com>"}
			hint="One on each line, or with commas between them."
			multiline
			minLineCount={5}
			inputMode="email"
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		sourceControl: { marginHorizontal: spacing.page, marginVertical: spacing.sm },
		content: { gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
	});
}
