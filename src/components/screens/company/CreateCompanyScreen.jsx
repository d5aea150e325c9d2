import { useEffect } from "react";
import { useForm } from "react-hook-form";

import { useAccountQuery } from "../../../hooks/useAccount";
import { useCreateCompanyMutation } from "../../../hooks/useCompany";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { getDeviceTimeZone } from "../../../utils/timeZones";
import CompanyFields from "../../company/CompanyFields";
import DiscardDialog from "../../modals/DiscardDialog";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import FeatureIntroduction from "../../ui/FeatureIntroduction";
import Screen from "../../ui/Screen";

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
	const { control, formState, handleSubmit } = useForm({
		defaultValues: { name: "", timeZone: getDeviceTimeZone() },
	});
	const { dialogProps } = useDiscardConfirmation(formState.isDirty && !isAdmin);

	// Follows the account instead of the response, which can be lost after the company is created.
	useEffect(() => {
		if (isAdmin) {
			navigation.replace("CompanyPortal");
		}
	}, [isAdmin, navigation]);

	const submitForm = handleSubmit(({ name, timeZone }) =>
		createMutation.mutate({ name: name.trim(), timeZone }),
	);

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
				title="Treat your team"
				message="Give your people credit at the places they love."
				illustration="office-building"
				steps={STEPS}
			>
				<CompanyFields control={control} />
			</FeatureIntroduction>
			<DiscardDialog
				title="Discard this company?"
				message="It hasn't been created yet."
				{...dialogProps}
			/>
		</Screen>
	);
}
