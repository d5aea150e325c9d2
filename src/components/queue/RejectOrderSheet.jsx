import { useController, useForm } from "react-hook-form";
import { View } from "react-native";

import { buildRequiredTextRules } from "../../constants/fieldRules";
import { useRejectOrderMutation } from "../../hooks/useMerchantQueue";
import { showTransitionError } from "../../services/showTransitionError";
import { getErrorMessage } from "../../utils/getErrorMessage";
import {
	describeRejection,
	formatTargetName,
	isTransitionConflict,
} from "../../utils/queueMessages";
import { getTransitionVariables } from "../../utils/queueRuns";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FieldError from "../ui/FieldError";
import FormTextField from "../ui/FormTextField";
import OptionRow from "../ui/OptionRow";

const MAX_REASON_LENGTH = 140;
const CUSTOM_REASON_OPTION = "Another reason";
const REASON_OPTIONS = [
	"Too busy right now",
	"An item is sold out",
	"We're about to close",
	"We can't meet a special request",
	CUSTOM_REASON_OPTION,
];

/**
 * Asks for a reason and rejects target.
 *
 * @param {object} props
 * @param {import("../../utils/queueRuns").TransitionTarget} props.target
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function RejectOrderSheet({ target, isVisible, onClose }) {
	const rejectMutation = useRejectOrderMutation();
	const { consequence, confirmLabel } = describeRejection(target);
	const { control, handleSubmit } = useForm({ defaultValues: { option: "", customReason: "" } });
	const { field: optionField, fieldState: optionState } = useController({
		control,
		name: "option",
		rules: { required: "Choose a reason." },
	});

	const submitForm = handleSubmit(({ option, customReason }) => {
		const reason = option === CUSTOM_REASON_OPTION ? customReason.trim() : option;
		rejectMutation.mutate(
			{ ...getTransitionVariables(target), reason },
			{ onSuccess: onClose, onError: handleError },
		);
	});

	function handleError(error) {
		if (isTransitionConflict(error)) {
			rejectMutation.reset();
			onClose();
			showTransitionError(target, error);
		}
	}

	function handleClose() {
		if (!rejectMutation.isPending) {
			onClose();
		}
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title={`Reject ${formatTargetName(target)}?`}
			onClose={handleClose}
			footer={
				<>
					{/* In the footer, the field stays above the keyboard. */}
					{optionField.value === CUSTOM_REASON_OPTION && (
						<FormTextField
							control={control}
							name="customReason"
							rules={buildRequiredTextRules("Tell the customer why.")}
							label="Your reason"
							isLabelHidden
							autoFocus
							autoComplete="off"
							returnKeyType="done"
							maxLength={MAX_REASON_LENGTH}
							hasCounter
						/>
					)}
					{rejectMutation.isError && (
						<Banner tone="danger" message={getErrorMessage(rejectMutation.error)} />
					)}
					<Button
						label={confirmLabel}
						variant="danger"
						isLoading={rejectMutation.isPending}
						requiresConnection
						onPress={submitForm}
					/>
				</>
			}
		>
			<AppText color="textSecondary">{`${consequence} You can't undo this.`}</AppText>
			<View role="radiogroup" aria-label="Reason">
				{REASON_OPTIONS.map((option) => (
					<OptionRow
						key={option}
						label={option}
						isSelected={option === optionField.value}
						onPress={() => optionField.onChange(option)}
					/>
				))}
			</View>
			<FieldError message={optionState.error?.message} />
		</BottomSheet>
	);
}
