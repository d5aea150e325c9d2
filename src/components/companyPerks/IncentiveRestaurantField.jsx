import { useState } from "react";
import { useController } from "react-hook-form";

import RestaurantPicker from "../discovery/RestaurantPicker";
import RestaurantThumbnail from "../order/RestaurantThumbnail";
import FieldError from "../ui/FieldError";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Thumbnail from "../ui/Thumbnail";

const RULES = { required: "An incentive needs a restaurant" };

/** Edits the `restaurant` field of IncentiveForm. */
export default function IncentiveRestaurantField({ control }) {
	const {
		field: { value: restaurant, onChange },
		fieldState,
	} = useController({ control, name: "restaurant", rules: RULES });
	const [isPickerVisible, setIsPickerVisible] = useState(false);

	return (
		<>
			<ListCard isHighlighted={!restaurant}>
				<ListRow
					leading={
						restaurant ? (
							<RestaurantThumbnail restaurant={restaurant} />
						) : (
							<Thumbnail name="restaurant" illustration="convenience-store" />
						)
					}
					title={restaurant?.name ?? "Choose a restaurant"}
					subtitle={restaurant?.address ?? "Where should credit go further?"}
					onPress={() => setIsPickerVisible(true)}
				/>
			</ListCard>
			<FieldError message={fieldState.error?.message} />
			<RestaurantPicker
				isVisible={isPickerVisible}
				title="Choose a restaurant"
				onSelect={onChange}
				onClose={() => setIsPickerVisible(false)}
			/>
		</>
	);
}
