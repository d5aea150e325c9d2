import { useState } from "react";

import { useUpdateRestaurantMutation } from "../../hooks/useMerchantRestaurants";
import { useToday } from "../../hooks/useToday";
import { addDateRange, findClosureError, removeExpiredDates } from "../../utils/closedDates";
import { getErrorMessage } from "../../utils/getErrorMessage";
import BottomSheet from "../modals/BottomSheet";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import DateField from "../ui/DateField";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function AddClosureSheet({ restaurant, isVisible, onClose }) {
	const today = useToday(restaurant.timeZone);
	const updateMutation = useUpdateRestaurantMutation(restaurant.id);
	const [firstDate, setFirstDate] = useState(null);
	const [lastDate, setLastDate] = useState(null);
	const range = { from: firstDate, to: lastDate ?? firstDate };
	const closedDates = removeExpiredDates(restaurant.closedDates, today);
	const errorMessage = firstDate ? findClosureError(closedDates, range) : undefined;

	function changeFirstDate(date) {
		setFirstDate(date);
		if (lastDate !== null && lastDate < date) {
			setLastDate(null);
		}
	}

	function resetSheet() {
		setFirstDate(null);
		setLastDate(null);
		updateMutation.reset();
	}

	const footer = (
		<>
			{updateMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(updateMutation.error)} />
			)}
			<Button
				label="Save"
				requiresConnection
				disabled={!firstDate || Boolean(errorMessage)}
				isLoading={updateMutation.isPending}
				onPress={() =>
					updateMutation.mutate(
						{ closedDates: addDateRange(closedDates, range) },
						{ onSuccess: onClose },
					)
				}
			/>
		</>
	);

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Which days?"
			onClose={onClose}
			onHidden={resetSheet}
			footer={footer}
		>
			<DateField label="First day" value={firstDate} minDate={today} onChange={changeFirstDate} />
			<DateField
				label="Last day"
				value={range.to}
				minDate={firstDate ?? today}
				errorMessage={errorMessage}
				onChange={setLastDate}
			/>
		</BottomSheet>
	);
}
