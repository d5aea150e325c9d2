import moment from "moment";
import { Controller, useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useCreateIncentiveMutation, useIncentivesQuery } from "../../hooks/useIncentives";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useToday } from "../../hooks/useToday";
import { showToast } from "../../stores/useToastStore";
import { CALENDAR_DATE_FORMAT } from "../../utils/calendarDates";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playSuccessHaptic } from "../../utils/haptics";
import { buildIncentiveExample } from "../../utils/incentiveMessages";
import ConfirmDialog from "../modals/ConfirmDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DateField from "../ui/DateField";
import Screen from "../ui/Screen";
import BonusPercentField from "./BonusPercentField";
import IncentiveRestaurantField from "./IncentiveRestaurantField";

const DEFAULT_BONUS_PERCENT = 20;

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function IncentiveForm({ company }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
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
	const example = buildIncentiveExample(
		{ restaurantName: restaurant?.name, bonusPercent, endsAt },
		formatPrice,
	);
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
			<Card accessible style={styles.example}>
				<AppText variant="overline" color="perk">
					For example
				</AppText>
				<AppText variant="heading">{example.title}</AppText>
				<AppText color="textSecondary">{example.message}</AppText>
			</Card>
			<ConfirmDialog
				isDestructive
				title="Discard this incentive?"
				message="It hasn't started yet."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				{...dialogProps}
			/>
		</Screen>
	);
}

function createStyleSheet({ spacing, tones }) {
	return StyleSheet.create({
		example: { gap: spacing.xs, backgroundColor: tones.perk.tint },
	});
}
