import CoverPhotoField from "./CoverPhotoField";
import WizardLayout from "./WizardLayout";

export default function PhotoStep({ progress, restaurant, onNext }) {
	return (
		<WizardLayout progress={progress} buttonProps={{ onPress: onNext }}>
			<CoverPhotoField restaurant={restaurant} />
		</WizardLayout>
	);
}
