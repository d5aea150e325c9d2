import { useState } from "react";
import { useController } from "react-hook-form";

import { useNow } from "../../hooks/useNow";
import { getOpeningStatus } from "../../utils/openingStatus";
import RestaurantPicker from "../discovery/RestaurantPicker";
import RestaurantCoverCard from "../restaurant/RestaurantCoverCard";
import FieldError from "../ui/FieldError";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Thumbnail from "../ui/Thumbnail";

const STATUS_INTERVAL_MS = 60_000;
const RULES = { required: "Choose where you're going" };

/** Edits the `restaurant` field of StartRunForm. */
export default function RunRestaurantField({ control }) {
	const {
		field: { value: restaurant, onChange },
		fieldState,
	} = useController({ control, name: "restaurant", rules: RULES });
	const now = useNow(STATUS_INTERVAL_MS);
	const [isPickerVisible, setIsPickerVisible] = useState(false);
	const openPicker = () => setIsPickerVisible(true);

	return (
		<>
			{restaurant ? (
				<RestaurantCoverCard
					restaurant={restaurant}
					title={restaurant.name}
					subtitle={`${getOpeningStatus(restaurant, now).label} · Change place`}
					onPress={openPicker}
				/>
			) : (
				<ListCard isHighlighted>
					<ListRow
						leading={<Thumbnail name="restaurant" illustration="convenience-store" />}
						title="Choose a place"
						subtitle="See what's open nearby"
						onPress={openPicker}
					/>
				</ListCard>
			)}
			<FieldError message={fieldState.error?.message} />
			<RestaurantPicker
				isVisible={isPickerVisible}
				title="Where are you going?"
				requiresAvailability
				onSelect={onChange}
				onClose={() => setIsPickerVisible(false)}
			/>
		</>
	);
}
