import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { useAccountQuery } from "../../../hooks/useAccount";
import { useCreateCompanyMutation } from "../../../hooks/useCompany";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { formatTimeZone, getDeviceTimeZone } from "../../../utils/timeZones";
import ConfirmDialog from "../../modals/ConfirmDialog";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import FeatureIntroduction from "../../ui/FeatureIntroduction";
import FormTextField from "../../ui/FormTextField";
import ListCard from "../../ui/ListCard";
import ListRow from "../../ui/ListRow";
import Screen from "../../ui/Screen";

const MAX_NAME_LENGTH = 80;
const NAME_RULES = { validate: (name) => name.trim() !== "" || "Enter your company's name" };

const STEPS = [
	{
		illustration: "bento-box",
		title: "Set a meal budget",
		subtitle: "By the day, week or month. You pay only for what people order.",
	},
	{
		illustration: "incoming-envelope",
		title: "Invite everyone at once",
		subtitle: "Paste addresses or import your staff list.",
	},
	{
		illustration: "bar-chart",
		title: "No more expense claims",
		subtitle: "Finance gets one statement that adds up to the cent.",
	},
];

export default function CreateCompanyScreen({ navigation }) {
	const isAdmin = useAccountQuery().data.role === "admin";
	const createMutation = useCreateCompanyMutation();
	const [timeZone] = useState(getDeviceTimeZone);
	const { control, formState, handleSubmit } = useForm({ defaultValues: { name: "" } });
	const { dialogProps } = useDiscardConfirmation(formState.isDirty && !isAdmin);

	// Follows the account instead of the response, which can be lost after the company is created.
	useEffect(() => {
		if (isAdmin) {
			navigation.replace("CompanyPortal");
		}
	}, [isAdmin, navigation]);

	const submitForm = handleSubmit(({ name }) => {
		// The return key stays enabled during the request.
		if (!createMutation.isPending) {
			createMutation.mutate({ name: name.trim(), timeZone });
		}
	});

	const footer = (
		<>
			{createMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(createMutation.error)} />
			)}
			<Button
				label="Create company"
				requiresConnection
				isLoading={createMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<Screen title="Set up your company" footer={footer}>
			<FeatureIntroduction
				title="Lunch is on you"
				message="Give your people credit at the places they love."
				illustration="office-building"
				steps={STEPS}
			>
				<FormTextField
					control={control}
					name="name"
					rules={NAME_RULES}
					label="Company name"
					hint="People see it on their invitation and at checkout."
					autoCapitalize="words"
					autoComplete="organization"
					autoCorrect={false}
					returnKeyType="done"
					maxLength={MAX_NAME_LENGTH}
					onSubmitEditing={submitForm}
				/>
				<ListCard>
					<ListRow
						icon="time-outline"
						title={formatTimeZone(timeZone)}
						subtitle="Taken from your phone. Credit resets at midnight in this time zone."
					/>
				</ListCard>
			</FeatureIntroduction>
			<ConfirmDialog
				isDestructive
				title="Leave without creating it?"
				message="Your company hasn't been set up yet."
				confirmLabel="Leave"
				cancelLabel="Keep editing"
				{...dialogProps}
			/>
		</Screen>
	);
}
