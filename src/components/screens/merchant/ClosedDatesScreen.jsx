import { useState } from "react";

import { useUpdateRestaurantMutation } from "../../../hooks/useMerchantRestaurants";
import { useToday } from "../../../hooks/useToday";
import {
	formatClosure,
	groupDatesIntoRanges,
	listUpcomingDates,
	removeDateRange,
} from "../../../utils/closedDates";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import AddClosureSheet from "../../merchantSetup/AddClosureSheet";
import StaffGuard from "../../staff/StaffGuard";
import AppText from "../../ui/AppText";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import EmptyStateView from "../../ui/EmptyStateView";
import FormSkeleton from "../../ui/FormSkeleton";
import ListCard from "../../ui/ListCard";
import ListRow from "../../ui/ListRow";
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
		const rangeText = formatClosure(range);
		return (
			<ListRow
				key={range.from}
				icon="calendar-outline"
				title={rangeText}
				trailing={
					<Button
						label="Reopen"
						aria-label={`Reopen ${rangeText}`}
						variant="text"
						size="small"
						requiresConnection
						disabled={updateMutation.isPending}
						onPress={() =>
							updateMutation.mutate({ closedDates: removeDateRange(restaurant.closedDates, range) })
						}
					/>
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
					<AppText color="textSecondary">
						{"Customers can't order on these days. Orders you already have stay in your queue."}
					</AppText>
					<ListCard>{ranges.map(renderRange)}</ListCard>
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
