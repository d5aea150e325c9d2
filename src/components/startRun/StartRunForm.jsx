import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { shallow } from "zustand/shallow";

import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useStartRunMutation } from "../../hooks/useRuns";
import { useCartStore } from "../../stores/useCartStore";
import { playSuccessHaptic } from "../../utils/haptics";
import { RUN_POINTS_MESSAGE } from "../../utils/pointsMessages";
import { DEFAULT_CUTOFF_MINUTES, describeStartRunError } from "../../utils/runCutoff";
import DiscardDialog from "../modals/DiscardDialog";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import RunCutoffField from "./RunCutoffField";
import RunRestaurantField from "./RunRestaurantField";
import RunTeamField from "./RunTeamField";

const MAX_DROP_OFF_NOTE_LENGTH = 140;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").TeamResponse[]} props.teams
 * @param {string} [props.initialTeamId]
 * @param {import("../../services/api/schema").RestaurantResponse} [props.initialRestaurant]
 */
export default function StartRunForm({ teams, initialTeamId, initialRestaurant }) {
	const navigation = useNavigation();
	const startMutation = useStartRunMutation();
	const { control, handleSubmit, setValue } = useForm({
		defaultValues: {
			// A run notifies the whole team, so there is no default among several teams.
			teamId: initialTeamId ?? (teams.length === 1 ? teams[0].id : null),
			restaurant: initialRestaurant ?? null,
			cutoffMinutes: DEFAULT_CUTOFF_MINUTES,
			dropOffNote: "",
		},
	});
	const { teamId, restaurant, cutoffMinutes, dropOffNote } = useWatch({ control });
	const runFields = {
		teamId,
		restaurantId: restaurant?.id,
		cutoffMinutes,
		dropOffNote: dropOffNote.trim(),
	};
	// An error no longer applies once the fields differ from the submitted ones.
	const hasError = startMutation.isError && shallow(startMutation.variables, runFields);
	const runId = startMutation.data?.id;
	const { dialogProps } = useDiscardConfirmation(runFields.dropOffNote !== "" && !runId);

	// In onSuccess, the discard confirmation would still be active and would intercept the navigation.
	useEffect(() => {
		if (runId) {
			playSuccessHaptic();
			navigation.replace("RunDetail", { runId });
		}
	}, [navigation, runId]);

	const submitForm = handleSubmit(() =>
		startMutation.mutate(runFields, { onSuccess: attachMatchingCart }),
	);

	const footer = (
		<>
			{hasError ? (
				<StartRunErrorBanner
					error={startMutation.error}
					onApplyCutoff={(minutes) => setValue("cutoffMinutes", minutes)}
				/>
			) : (
				<AppText variant="caption" color="textSecondary" align="center">
					{"We'll tell the team straight away."}
				</AppText>
			)}
			<Button
				icon="walk"
				label="Start run"
				requiresConnection
				isLoading={startMutation.isPending}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<Screen title="Start a run" footer={footer}>
			<RunRestaurantField control={control} />
			<SectionHeader title="Who's it for?" />
			<RunTeamField control={control} teams={teams} />
			<SectionHeader title="When's the cutoff?" />
			<RunCutoffField control={control} timeZone={restaurant?.timeZone} />
			<FormTextField
				control={control}
				name="dropOffNote"
				label="Drop-off note (optional)"
				icon="location-outline"
				placeholder="Where will you leave the bags?"
				returnKeyType="done"
				maxLength={MAX_DROP_OFF_NOTE_LENGTH}
				hasCounter
			/>
			<Banner tone="accent" icon="sparkles" message={RUN_POINTS_MESSAGE} />
			<DiscardDialog
				title="Discard this run?"
				message="It hasn't started, and your drop-off note won't be kept."
				{...dialogProps}
			/>
		</Screen>
	);
}

/** Makes the food that the runner has already chosen at the run's restaurant part of `run`. */
function attachMatchingCart(run) {
	const cart = useCartStore.getState();
	if (cart.restaurant?.id === run.restaurantId) {
		cart.attachRun(run);
	}
}

function StartRunErrorBanner({ error, onApplyCutoff }) {
	const { message, suggestedMinutes } = describeStartRunError(error);

	return (
		<Banner
			tone="danger"
			message={message}
			actionLabel={`Use ${suggestedMinutes} min`}
			onAction={suggestedMinutes ? () => onApplyCutoff(suggestedMinutes) : undefined}
		/>
	);
}
