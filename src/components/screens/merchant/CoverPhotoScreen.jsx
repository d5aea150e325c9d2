import CoverPhotoField from "../../merchantSetup/CoverPhotoField";
import OwnedRestaurantBoundary from "../../merchantSetup/OwnedRestaurantBoundary";
import AppText from "../../ui/AppText";
import Screen from "../../ui/Screen";

export default function CoverPhotoScreen() {
	return (
		<OwnedRestaurantBoundary>
			{(restaurant) => (
				<Screen title="Cover photo">
					<CoverPhotoField restaurant={restaurant} />
					<AppText variant="caption" color="textSecondary">
						A wide, bright photo of your food works best. Customers see it straight away.
					</AppText>
				</Screen>
			)}
		</OwnedRestaurantBoundary>
	);
}
