import { useState } from "react";
import { View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useMealPlansQuery } from "../../hooks/useMealPlans";
import { describePlanSchedule } from "../../utils/mealPlanMessages";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import OptionRow from "../ui/OptionRow";
import QueryBoundary from "../ui/QueryBoundary";

/**
 * Asks for one of the company's meal plans, or none.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.companyId
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel
 * @param {string | null} [props.initialMealPlanId] Null selects "No plan".
 * @param {boolean} props.isLoading Shows a spinner and prevents dismissal.
 * @param {string | null} props.errorMessage
 * @param {(mealPlanId: string | null) => void} props.onConfirm
 * @param {() => void} props.onClose
 * @param {() => void} props.onHidden
 */
export default function MealPlanSheet({
	isVisible,
	companyId,
	title,
	message,
	confirmLabel,
	initialMealPlanId,
	isLoading,
	errorMessage,
	onConfirm,
	onClose,
	onHidden,
}) {
	const formatPrice = useFormatPrice();
	const mealPlansQuery = useMealPlansQuery(companyId);
	const [chosenId, setChosenId] = useState(undefined);
	const defaultId =
		initialMealPlanId === undefined ? getOnlyChoice(mealPlansQuery.data) : initialMealPlanId;
	const selectedId = chosenId === undefined ? defaultId : chosenId;

	function handleClose() {
		if (!isLoading) {
			onClose();
		}
	}

	function handleHidden() {
		setChosenId(undefined);
		onHidden();
	}

	const footer = (
		<>
			{errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
			<Button
				label={confirmLabel}
				requiresConnection
				disabled={selectedId === undefined}
				isLoading={isLoading}
				onPress={() => onConfirm(selectedId)}
			/>
		</>
	);

	return (
		<BottomSheet
			isVisible={isVisible}
			title={title}
			footer={footer}
			onClose={handleClose}
			onHidden={handleHidden}
		>
			<AppText color="textSecondary">{message}</AppText>
			<QueryBoundary query={mealPlansQuery} skeleton={<CardListSkeleton cardHeight={48} />}>
				{(mealPlans) => (
					<View role="radiogroup" aria-label="Meal plan">
						{mealPlans.map(({ id, name, amountCents, isPaused, ...schedule }) => (
							<OptionRow
								key={id}
								label={name}
								description={`${formatPrice(amountCents)} ${describePlanSchedule(schedule)}`}
								trailingLabel={isPaused ? "Paused" : undefined}
								isSelected={selectedId === id}
								onPress={() => setChosenId(id)}
							/>
						))}
						<OptionRow
							label="No plan"
							description="You can choose one later"
							isSelected={selectedId === null}
							onPress={() => setChosenId(null)}
						/>
					</View>
				)}
			</QueryBoundary>
		</BottomSheet>
	);
}

/** Returns the id of the only plan, null if there is none, or undefined if the user has to choose. */
function getOnlyChoice(mealPlans) {
	return mealPlans?.length <= 1 ? (mealPlans[0]?.id ?? null) : undefined;
}
