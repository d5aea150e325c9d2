import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { splitAddress } from "../../utils/geocodeResults";
import RestaurantPicker from "../discovery/RestaurantPicker";
import Card from "../ui/Card";
import FieldError from "../ui/FieldError";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Thumbnail from "../ui/Thumbnail";
import IncentiveCover from "./IncentiveCover";

const RULES = { required: "An incentive needs a restaurant" };

/** Edits the `restaurant` field of IncentiveForm. */
export default function IncentiveRestaurantField({ control }) {
	const styles = useThemedStyles(createStyleSheet);
	const {
		field: { value: restaurant, onChange },
		fieldState,
	} = useController({ control, name: "restaurant", rules: RULES });
	const bonusPercent = useWatch({ control, name: "bonusPercent" });
	const [isPickerVisible, setIsPickerVisible] = useState(false);

	return (
		<>
			<Card isPadded={false} isHighlighted={!restaurant} onPress={() => setIsPickerVisible(true)}>
				{restaurant && <IncentiveCover restaurant={restaurant} bonusPercent={bonusPercent} />}
				<ListRow
					leading={!restaurant && <Thumbnail name="restaurant" illustration="convenience-store" />}
					title={restaurant?.name ?? "Choose a restaurant"}
					subtitle={
						restaurant
							? splitAddress(restaurant.address).firstLine
							: "Where should credit go further?"
					}
					trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
					style={styles.row}
				/>
			</Card>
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

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { paddingHorizontal: spacing.lg },
	});
}
