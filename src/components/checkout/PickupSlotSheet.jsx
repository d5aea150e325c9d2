import moment from "moment";
import { Fragment } from "react";

import { usePickupSlotsQuery } from "../../hooks/useCheckout";
import { useNow } from "../../hooks/useNow";
import { useCartStore } from "../../stores/useCartStore";
import { playSelectionHaptic } from "../../utils/haptics";
import { groupSlotsByDay } from "../../utils/pickupSlots";
import { formatTime, MINUTE_MS, toZonedMoment } from "../../utils/time";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import PickupSlotGrid from "./PickupSlotGrid";

/** Sets the cart's pickup time to one of the restaurant's slots. */
export default function PickupSlotSheet({ restaurant, isVisible, onClose }) {
	const setPickupAt = useCartStore((state) => state.setPickupAt);

	function selectPickupTime(pickupAt) {
		playSelectionHaptic();
		setPickupAt(pickupAt);
		onClose();
	}

	return (
		<BottomSheet title="Pickup time" isVisible={isVisible} onClose={onClose}>
			<SlotPicker restaurant={restaurant} onSelect={selectPickupTime} />
		</BottomSheet>
	);
}

// Mounted only while the sheet is open, so that each opening fetches the slots again.
function SlotPicker({ restaurant, onSelect }) {
	const slotsQuery = usePickupSlotsQuery(restaurant.id);

	return (
		<QueryBoundary query={slotsQuery} skeleton={<CardListSkeleton cardHeight={52} />}>
			{(slots) =>
				slots.length > 0 ? (
					<SlotGroups slots={slots} timeZone={restaurant.timeZone} onSelect={onSelect} />
				) : (
					<EmptyStateView
						illustration="alarm-clock"
						title="No later times"
						message={`${restaurant.name} has no pickup times to book right now.`}
						actionLabel="Choose ASAP"
						onAction={() => onSelect(null)}
					/>
				)
			}
		</QueryBoundary>
	);
}

function SlotGroups({ slots, timeZone, onSelect }) {
	const selectedPickupAt = useCartStore((state) => state.pickupAt);
	const now = useNow(MINUTE_MS);
	const isInDeviceTimeZone = toZonedMoment(now, timeZone).utcOffset() === moment(now).utcOffset();

	return (
		<>
			{!isInDeviceTimeZone && (
				<Banner
					message={`Times are local to the restaurant, where it's ${formatTime(now, timeZone)}.`}
				/>
			)}
			{groupSlotsByDay(slots, timeZone, now).map((group) => (
				<Fragment key={group.title}>
					<AppText role="heading" variant="overline" color="textSecondary">
						{group.title}
					</AppText>
					<PickupSlotGrid
						label={group.title}
						slots={group.slots}
						timeZone={timeZone}
						selectedPickupAt={selectedPickupAt}
						onSelect={onSelect}
					/>
				</Fragment>
			))}
		</>
	);
}
