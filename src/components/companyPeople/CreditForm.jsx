import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { useGrantCreditMutation } from "../../hooks/useCreditGrants";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useToday } from "../../hooks/useToday";
import { showToast } from "../../stores/useToastStore";
import {
	countSelectedMembers,
	describeSelectedMembers,
	getSelectedUserIds,
} from "../../utils/companyMembers";
import { describeRecipients, getCreditToast, getDefaultExpiryDate } from "../../utils/creditGrants";
import { playSuccessHaptic } from "../../utils/haptics";
import { formatShortDate } from "../../utils/shortDates";
import ConfirmDialog from "../modals/ConfirmDialog";
import DiscardDialog from "../modals/DiscardDialog";
import PerkCard from "../perks/PerkCard";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import DateField from "../ui/DateField";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import CreditAmountField from "./CreditAmountField";

const MAX_MESSAGE_LENGTH = 140;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {import("../../utils/companyMembers").SelectedMembers} props.members
 */
export default function CreditForm({ company, members }) {
	const navigation = useNavigation();
	const formatPrice = useFormatPrice();
	const today = useToday(company.timeZone);
	const grantMutation = useGrantCreditMutation(company.id);
	const [isDialogVisible, setIsDialogVisible] = useState(false);
	const { control, handleSubmit, setValue, formState } = useForm({
		defaultValues: { amountCents: null, message: "", expiresOn: getDefaultExpiryDate(today) },
	});
	const { message, expiresOn } = useWatch({ control });
	// The field is null or NaN until it holds an amount.
	const amountCents = useWatch({ control, name: "amountCents" }) || 0;
	const isGranted = grantMutation.isSuccess;
	const { dialogProps } = useDiscardConfirmation(formState.isDirty && !isGranted);
	const recipientCount = countSelectedMembers(members, company);
	const amountLabel = formatPrice(amountCents);
	const totalLabel = formatPrice(amountCents * recipientCount);

	// In onSuccess, the discard confirmation would still be active and would intercept the navigation.
	useEffect(() => {
		if (isGranted) {
			navigation.popTo("CompanyPortal", { tab: "people", peopleSection: "credits" });
		}
	}, [isGranted, navigation]);

	function openDialog() {
		Keyboard.dismiss();
		grantMutation.reset();
		setIsDialogVisible(true);
	}

	function submitGrant() {
		const fields = {
			userIds: getSelectedUserIds(members),
			amountCents,
			message: message.trim(),
			expiresOn,
		};
		grantMutation.mutate(fields, {
			onSuccess(grant) {
				setIsDialogVisible(false);
				playSuccessHaptic();
				showToast(getCreditToast(grant, fields, formatPrice));
			},
		});
	}

	const continueButton = (
		<Button
			label="Continue"
			trailingLabel={amountCents > 0 ? `${totalLabel} in all` : undefined}
			requiresConnection
			onPress={handleSubmit(openDialog)}
		/>
	);

	return (
		<Screen title="Give credit" footer={continueButton}>
			{company.status !== "approved" && (
				<Banner tone="accent" message={`Credit can't be spent until ${company.name} is active.`} />
			)}
			<PerkCard
				title={`A gift from ${company.name}`}
				amountCents={amountCents}
				caption={describeRecipients(members, company)}
				illustration="wrapped-gift"
			/>
			<CreditAmountField
				control={control}
				onSelectPreset={(presetCents) =>
					setValue("amountCents", presetCents, { shouldDirty: true, shouldValidate: true })
				}
			/>
			<FormTextField
				control={control}
				name="message"
				label="Message (optional)"
				placeholder="Thanks for a great launch!"
				multiline
				submitBehavior="blurAndSubmit"
				returnKeyType="done"
				maxLength={MAX_MESSAGE_LENGTH}
				// Pasted text can contain tabs and line breaks, which the server refuses.
				formatText={(text) => text.replace(/\s/g, " ")}
				hasCounter
			/>
			<DateField
				label="Last day to use it"
				value={expiresOn}
				minDate={today}
				onChange={(date) => setValue("expiresOn", date, { shouldDirty: true })}
			/>
			<AppText variant="caption" color="textSecondary">
				It works on any day and at any restaurant. You pay only for what is spent.
			</AppText>
			<ConfirmDialog
				isVisible={isDialogVisible}
				title={`Give ${describeSelectedMembers(members, company)} ${amountLabel}${recipientCount > 1 ? " each" : ""}?`}
				message={`They can spend it until the end of ${formatShortDate(expiresOn, today)}. It can cost ${company.name} up to ${totalLabel}, plus any incentive bonus, and can't be taken back.`}
				confirmLabel={`Give ${totalLabel}`}
				isLoading={grantMutation.isPending}
				error={grantMutation.error}
				onConfirm={submitGrant}
				onCancel={() => setIsDialogVisible(false)}
			/>
			<DiscardDialog
				title="Discard this credit?"
				message="What you've entered won't be kept."
				{...dialogProps}
			/>
		</Screen>
	);
}
