import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useSubmitRestaurantMutation } from "../../hooks/useMerchantRestaurants";
import { useMenuQuery } from "../../hooks/useRestaurants";
import { formatDishCount } from "../../utils/formatCount";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import Thumbnail from "../ui/Thumbnail";
import { FORM_SECTIONS } from "./formSections";
import RestaurantPreviewCard from "./RestaurantPreviewCard";
import WizardLayout from "./WizardLayout";

const PREVIEW_ITEM_COUNT = 3;
const SUMMARY_SECTIONS = [FORM_SECTIONS.hours, FORM_SECTIONS.ordering, FORM_SECTIONS.rewards];

export default function PreviewStep({ progress, restaurant }) {
	const { data: menuItems } = useMenuQuery(restaurant.id);
	const submitMutation = useSubmitRestaurantMutation(restaurant.id);

	return (
		<WizardLayout
			progress={progress}
			error={submitMutation.error}
			buttonProps={{
				label: "Submit my restaurant",
				disabled: menuItems?.length === 0,
				requiresConnection: true,
				isLoading: submitMutation.isPending,
				onPress: () => submitMutation.mutate(),
			}}
		>
			<RestaurantPreviewCard restaurant={restaurant} />
			<ListCard>
				{SUMMARY_SECTIONS.map(({ icon, label, getSummary }) => (
					<ListRow key={label} icon={icon} title={label} subtitle={getSummary(restaurant)} />
				))}
			</ListCard>
			{menuItems && (
				<>
					<SectionHeader title="Menu" caption={formatDishCount(menuItems.length)} />
					<ListCard>
						{menuItems.slice(0, PREVIEW_ITEM_COUNT).map((menuItem) => (
							<PreviewItemRow key={menuItem.id} menuItem={menuItem} />
						))}
					</ListCard>
				</>
			)}
		</WizardLayout>
	);
}

function PreviewItemRow({ menuItem: { name, priceCents, photo, illustration } }) {
	const formatPrice = useFormatPrice();
	const photoUrl = useMediaUrl(photo?.thumbnailPath);

	return (
		<ListRow
			title={name}
			subtitle={formatPrice(priceCents)}
			trailing={<Thumbnail name={name} uri={photoUrl} illustration={illustration} />}
		/>
	);
}
