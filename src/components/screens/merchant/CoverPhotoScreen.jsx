import CoverPhotoField from "../../merchantSetup/CoverPhotoField";
import StaffGuard from "../../staff/StaffGuard";
import AppText from "../../ui/AppText";
import FormSkeleton from "../../ui/FormSkeleton";
import Screen from "../../ui/Screen";

export default function CoverPhotoScreen() {
	return (
		<StaffGuard isOwnerRequired title="Cover photo" skeleton={<FormSkeleton />}>
			{(restaurant) => (
				<Screen title="Cover photo">
					<CoverPhotoField restaurant={restaurant} />
					<AppText variant="caption" color="textSecondary">
						A wide, bright photo of your food works best. Customers see it straight away.
					</AppText>
				</Screen>
			)}
		</StaffGuard>
	);
}
