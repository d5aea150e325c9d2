import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import { useMerchantRestaurantsQuery } from "../../hooks/useMerchantRestaurants";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import PhotoField from "../photos/PhotoField";
import AppPressable from "../ui/AppPressable";
import Badge from "../ui/Badge";
import CoverImage from "../ui/CoverImage";
import IllustrationSheet from "./IllustrationSheet";

/** The item's photo or, without one, its illustration. Other props go to PhotoField. */
export default function ItemImageField({ control, restaurantId, ...photoFieldProps }) {
	const styles = useThemedStyles(createStyleSheet);
	const restaurant = useMerchantRestaurantsQuery().data?.find(({ id }) => id === restaurantId);
	const { value: illustration, onChange } = useController({ control, name: "illustration" }).field;
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const actionLabel = illustration ? "Change" : "Choose";

	function openSheet() {
		Keyboard.dismiss();
		setIsSheetVisible(true);
	}

	function selectIllustration(name) {
		onChange(name);
		setIsSheetVisible(false);
	}

	const illustratedCover = (
		<AppPressable aria-label={`${actionLabel} illustration`} onPress={openSheet}>
			<CoverImage
				seed={restaurantId}
				cuisineId={restaurant?.cuisines[0]}
				illustration={illustration ?? "fork-and-knife-with-plate"}
			/>
			<Badge tone="overlay" icon="color-palette" label={actionLabel} style={styles.badge} />
		</AppPressable>
	);

	return (
		<>
			<PhotoField label="Photo or illustration" fallback={illustratedCover} {...photoFieldProps} />
			<IllustrationSheet
				isVisible={isSheetVisible}
				selectedName={illustration}
				onSelect={selectIllustration}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		badge: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
	});
}
