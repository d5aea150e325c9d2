import { useState } from "react";
import { useController } from "react-hook-form";

import { MAX_PLAN_RESTAURANT_COUNT } from "../../utils/mealPlanForm";
import RestaurantPicker from "../discovery/RestaurantPicker";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import FieldError from "../ui/FieldError";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import OptionRow from "../ui/OptionRow";

const RULES = {
	validate: {
		minCount: (restaurants, { isRestricted }) =>
			!isRestricted || restaurants.length > 0 || "Add at least one restaurant",
		maxCount: (restaurants, { isRestricted }) =>
			!isRestricted ||
			restaurants.length <= MAX_PLAN_RESTAURANT_COUNT ||
			`A plan can list up to ${MAX_PLAN_RESTAURANT_COUNT} restaurants`,
	},
};

/** Edits the `isRestricted` and `restaurants` fields of MealPlanForm. */
export default function PlanRestaurantsField({ control }) {
	const {
		field: { value: isRestricted, onChange: setIsRestricted },
	} = useController({ control, name: "isRestricted", rules: { deps: "restaurants" } });
	const {
		field: { value: restaurants, onChange: setRestaurants },
		fieldState,
	} = useController({ control, name: "restaurants", rules: RULES });
	const [isPickerVisible, setIsPickerVisible] = useState(false);
	const selectedIds = restaurants.map(({ id }) => id);

	function toggleRestaurant(restaurant) {
		setRestaurants(
			selectedIds.includes(restaurant.id)
				? restaurants.filter(({ id }) => id !== restaurant.id)
				: [...restaurants, restaurant],
		);
	}

	function restrictPlan() {
		setIsRestricted(true);
		setIsPickerVisible(restaurants.length === 0);
	}

	function renderRestaurant(restaurant) {
		return (
			<ListRow
				key={restaurant.id}
				leading={<RestaurantThumbnail restaurant={restaurant} />}
				title={restaurant.name}
				trailing={
					<IconButton
						icon="close"
						color="textSecondary"
						label={`Remove ${restaurant.name}`}
						onPress={() => toggleRestaurant(restaurant)}
					/>
				}
			/>
		);
	}

	return (
		<>
			<ListCard>
				<OptionRow
					label="Any restaurant"
					isSelected={!isRestricted}
					onPress={() => setIsRestricted(false)}
				/>
				<OptionRow
					label="Only the ones I choose"
					isSelected={isRestricted}
					onPress={restrictPlan}
				/>
				{isRestricted && restaurants.map(renderRestaurant)}
				{isRestricted && (
					<ListRow
						icon="add-circle-outline"
						title="Add restaurants"
						onPress={() => setIsPickerVisible(true)}
					/>
				)}
			</ListCard>
			<FieldError message={fieldState.error?.message} />
			<RestaurantPicker
				isVisible={isPickerVisible}
				title="Choose restaurants"
				selectedIds={selectedIds}
				onSelect={toggleRestaurant}
				onClose={() => setIsPickerVisible(false)}
			/>
		</>
	);
}
