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
	formatNameList,
	getSelectedUserIds,
} from "../../utils/companyMembers";
import { formatExpiryDate, getCreditToast, getDefaultExpiryDate } from "../../utils/creditGrants";
import { formatPersonCount } from "../../utils/formatCount";
import { playSuccessHaptic } from "../../utils/haptics";
import ConfirmDialog from "../modals/ConfirmDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import DateField from "../ui/DateField";
import FormPriceField from "../ui/FormPriceField";
import FormTextField from "../ui/FormTextField";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import Thumbnail from "../ui/Thumbnail";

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
	const { amountCents, message, expiresOn } = useWatch({ control });
	const isGranted = grantMutation.isSuccess;
	const { dialogProps } = useDiscardConfirmation(formState.isDirty && !isGranted);
	const recipientCount = countSelectedMembers(members, company);
	// amountCents is null or NaN until the field holds an amount.
	const amountLabel = formatPrice(amountCents || 0);
	const totalLabel = formatPrice((amountCents || 0) * recipientCount);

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

	return (
		<Screen
			title="Give credit"
			footer={<Button label="Continue" requiresConnection onPress={handleSubmit(openDialog)} />}
		>
			{company.status !== "approved" && (
				<Banner
					tone="accent"
					message={`Credit can't be spent until ${company.name} is approved.`}
				/>
			)}
			<ListCard>
				<ListRow
					leading={<Thumbnail name={company.name} illustration="wrapped-gift" />}
					title={`For ${formatPersonCount(recipientCount)}`}
					subtitle={
						members
							? formatNameList(members.map(({ displayName }) => displayName))
							: `Everyone who has joined ${company.name}`
					}
				/>
			</ListCard>
			<FormPriceField control={control} name="amountCents" label="Amount per person" />
			<FormTextField
				control={control}
				name="message"
				label="Message (optional)"
				placeholder="Thanks for a great launch!"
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
			<ListCard>
				<ListRow
					title="The most it can cost"
					subtitle="Before any incentive bonus. You only pay for what's spent."
					trailing={
						<AppText variant="heading" color="perk">
							{totalLabel}
						</AppText>
					}
				/>
			</ListCard>
			<ConfirmDialog
				isVisible={isDialogVisible}
				title={`Give ${describeSelectedMembers(members, company)} ${amountLabel}${recipientCount > 1 ? " each" : ""}?`}
				message={`They can spend it until the end of ${formatExpiryDate(expiresOn)}. It can cost ${company.name} up to ${totalLabel}, plus any incentive bonus, and can't be taken back.`}
				confirmLabel={`Give ${totalLabel}`}
				isLoading={grantMutation.isPending}
				error={grantMutation.error}
				onConfirm={submitGrant}
				onCancel={() => setIsDialogVisible(false)}
			/>
			<ConfirmDialog
				isDestructive
				title="Discard this credit?"
				message="What you've entered won't be kept."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				{...dialogProps}
			/>
		</Screen>
	);
}
