import { useMenuQuery } from "../../hooks/useRestaurants";
import MenuEditor from "../menuEditor/MenuEditor";
import WizardLayout from "./WizardLayout";

export default function MenuStep({ progress, restaurant, onNext }) {
	const { data: menuItems } = useMenuQuery(restaurant.id);

	return (
		<WizardLayout
			progress={progress}
			isScrollable={false}
			buttonProps={{
				label: menuItems?.length === 0 ? "Add a dish to continue" : "Continue",
				disabled: !menuItems?.length,
				onPress: onNext,
			}}
		>
			<MenuEditor restaurant={restaurant} />
		</WizardLayout>
	);
}
