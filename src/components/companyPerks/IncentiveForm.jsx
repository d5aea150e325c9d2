import moment from "moment";
import { Controller, useForm, useWatch } from "react-hook-form";

import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useCreateIncentiveMutation, useIncentivesQuery } from "../../hooks/useIncentives";
import { useToday } from "../../hooks/useToday";
import { showToast } from "../../stores/useToastStore";
import { CALENDAR_DATE_FORMAT } from "../../utils/calendarDates";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playSuccessHaptic } from "../../utils/haptics";
import DiscardDialog from "../modals/DiscardDialog";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import DateField from "../ui/DateField";
import Screen from "../ui/Screen";
import BonusPercentField from "./BonusPercentField";
import IncentiveExampleCard from "./IncentiveExampleCard";
import IncentiveRestaurantField from "./IncentiveRestaurantField";

const DEFAULT_BONUS_PERCENT = 20;

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function IncentiveForm({ company }) {
	const today = useToday(company.timeZone);
	const { data: incentives } = useIncentivesQuery(company.id);
	const createMutation = useCreateIncentiveMutation(company.id);
	const {
		control,
		handleSubmit,
		formState: { isDirty },
	} = useForm({
		defaultValues: {
			restaurant: null,
			bonusPercent: DEFAULT_BONUS_PERCENT,
			endsAt: moment(today).add(1, "month").format(CALENDAR_DATE_FORMAT),
		},
	});
	const { restaurant, bonusPercent, endsAt } = useWatch({ control });
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(isDirty);
	// The server lists the highest bonus first.
	const overlappingIncentive = incentives?.find(
		({ restaurantId }) => restaurantId === restaurant?.id,
	);

	function handleCreated() {
		playSuccessHaptic();
		showToast({ tone: "success", title: "Incentive started" });
		goBackWithoutConfirmation();
	}

	const submitForm = handleSubmit(() =>
		createMutation.mutate(
			{ restaurantId: restaurant.id, bonusPercent, endsAt },
			{ onSuccess: handleCreated },
		),
	);

	const footer = (
		<>
			{createMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(createMutation.error)} />
			)}
			<Button
				label="Start incentive"
				requiresConnection
				isLoading={createMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<Screen title="New incentive" footer={footer}>
			<IncentiveRestaurantField control={control} />
			{overlappingIncentive && (
				<Banner
					message={`There's already a ${overlappingIncentive.bonusPercent}% bonus here. While both run, only the higher one applies.`}
				/>
			)}
			<BonusPercentField control={control} />
			<Controller
				control={control}
				name="endsAt"
				render={({ field }) => (
					<DateField
						label="Last day"
						minDate={today}
						value={field.value}
						onChange={field.onChange}
					/>
				)}
			/>
			<IncentiveExampleCard bonusPercent={bonusPercent} />
			<DiscardDialog
				title="Discard this incentive?"
				message="It hasn't started yet."
				{...dialogProps}
			/>
		</Screen>
	);
}
