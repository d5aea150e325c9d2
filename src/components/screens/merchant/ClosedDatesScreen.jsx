import { useState } from "react";

import { useUpdateRestaurantMutation } from "../../../hooks/useMerchantRestaurants";
import { useToday } from "../../../hooks/useToday";
import {
	groupDatesIntoRanges,
	listUpcomingDates,
	removeDateRange,
} from "../../../utils/closedDates";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import AddClosureSheet from "../../merchantSettings/AddClosureSheet";
import ClosureRow from "../../merchantSettings/ClosureRow";
import StaffGuard from "../../staff/StaffGuard";
import AppText from "../../ui/AppText";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import EmptyStateView from "../../ui/EmptyStateView";
import FormSkeleton from "../../ui/FormSkeleton";
import ListCard from "../../ui/ListCard";
import Screen from "../../ui/Screen";

export default function ClosedDatesScreen() {
	return (
		<StaffGuard isOwnerRequired title="Closed dates" skeleton={<FormSkeleton />}>
			{(restaurant) => <ClosedDatesContent restaurant={restaurant} />}
		</StaffGuard>
	);
}

function ClosedDatesContent({ restaurant }) {
	const today = useToday(restaurant.timeZone);
	const updateMutation = useUpdateRestaurantMutation(restaurant.id);
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const ranges = groupDatesIntoRanges(listUpcomingDates(restaurant.closedDates, today));

	function renderRange(range) {
		return (
			<ClosureRow
				key={range.from}
				range={range}
				today={today}
				disabled={updateMutation.isPending}
				onRemove={() =>
					updateMutation.mutate({ closedDates: removeDateRange(restaurant.closedDates, range) })
				}
			/>
		);
	}

	return (
		<Screen
			title="Closed dates"
			footer={
				<Button label="Add closed dates" icon="add" onPress={() => setIsSheetVisible(true)} />
			}
		>
			{updateMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(updateMutation.error)} />
			)}
			{ranges.length > 0 ? (
				<>
					<ListCard>{ranges.map(renderRange)}</ListCard>
					<AppText variant="caption" color="textSecondary">
						{"Customers can't order on these days. Orders you already have stay in your queue."}
					</AppText>
				</>
			) : (
				<EmptyStateView
					illustration="tropical-drink"
					title="No days off planned"
					message="Add a holiday or a longer break, and we'll stop taking orders on those days."
				/>
			)}
			<AddClosureSheet
				restaurant={restaurant}
				isVisible={isSheetVisible}
				onClose={() => setIsSheetVisible(false)}
			/>
		</Screen>
	);
}
