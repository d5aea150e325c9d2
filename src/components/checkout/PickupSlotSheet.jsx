import moment from "moment";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { usePickupSlotsQuery } from "../../hooks/useCheckout";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useCartStore } from "../../stores/useCartStore";
import { playSelectionHaptic } from "../../utils/haptics";
import { groupSlotsByDay, isSamePickupTime } from "../../utils/pickupSlots";
import { formatTime, toZonedMoment } from "../../utils/time";
import BottomSheet from "../modals/BottomSheet";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Skeleton from "../ui/Skeleton";

const CLOCK_INTERVAL_MS = 60_000;
const SKELETON_SLOT_COUNT = 12;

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
		<QueryBoundary query={slotsQuery} skeleton={<SlotGridSkeleton />}>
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
	const styles = useThemedStyles(createStyleSheet);
	const selectedPickupAt = useCartStore((state) => state.pickupAt);
	const now = useNow(CLOCK_INTERVAL_MS);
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
					<View role="radiogroup" aria-label={group.title} style={styles.grid}>
						{group.slots.map(({ pickupAt, available }) => (
							<SlotOption
								key={pickupAt}
								time={formatTime(pickupAt, timeZone)}
								isFull={!available}
								isSelected={isSamePickupTime(pickupAt, selectedPickupAt)}
								onPress={() => onSelect(pickupAt)}
							/>
						))}
					</View>
				</Fragment>
			))}
		</>
	);
}

function SlotOption({ time, isFull, isSelected, onPress }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.cell}>
			<AppPressable
				role="radio"
				aria-label={isFull ? `${time}, full` : time}
				aria-checked={isSelected}
				disabled={isFull}
				onPress={onPress}
				style={[styles.slot, isSelected && styles.selectedSlot, isFull && styles.fullSlot]}
			>
				<AppText
					variant={isFull ? "caption" : "bodyStrong"}
					color={isFull ? "textSecondary" : "text"}
					align="center"
					style={isSelected && styles.selectedTime}
				>
					{time}
				</AppText>
				{isFull && (
					<AppText variant="label" color="textSecondary" align="center">
						Full
					</AppText>
				)}
			</AppPressable>
		</View>
	);
}

function SlotGridSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.grid}>
			{Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
				<View key={index} style={styles.cell}>
					<Skeleton height={44} radius="control" />
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
		cell: { width: "33.3%", padding: spacing.xs },
		slot: {
			flexGrow: 1,
			justifyContent: "center",
			minHeight: sizes.touchTarget,
			padding: spacing.xs,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		selectedSlot: { borderColor: colors.accentBorder, backgroundColor: tones.accent.tint },
		selectedTime: { color: tones.accent.text },
		fullSlot: { backgroundColor: colors.surface },
	});
}
