import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useMenuQuery } from "../../hooks/useRestaurants";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import Thumbnail from "../ui/Thumbnail";

// Keeps the rows aligned if a menu item has no picture, or has been renamed or deleted.
const FALLBACK_ILLUSTRATION = "fork-and-knife-with-plate";

/**
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {import("../../services/api/schema").BestSeller[]} props.bestSellers
 */
export default function BestSellerSection({ restaurantId, bestSellers }) {
	const { data: menuItems = [] } = useMenuQuery(restaurantId);

	return (
		<>
			<SectionHeader title="Best sellers" caption="Before tax" />
			<ListCard>
				{bestSellers.map((bestSeller) => (
					<BestSellerRow
						key={bestSeller.name}
						bestSeller={bestSeller}
						menuItem={menuItems.find(({ name }) => name === bestSeller.name)}
					/>
				))}
			</ListCard>
		</>
	);
}

function BestSellerRow({ bestSeller: { name, quantity, subtotalCents }, menuItem }) {
	const formatPrice = useFormatPrice();
	const photoUrl = useMediaUrl(menuItem?.photo?.thumbnailPath);

	return (
		<ListRow
			accessible
			leading={
				<Thumbnail
					name={name}
					uri={photoUrl}
					illustration={menuItem?.illustration ?? FALLBACK_ILLUSTRATION}
				/>
			}
			title={name}
			subtitle={`${quantity.toLocaleString("en-US")} sold`}
			trailing={<AppText variant="bodyStrong">{formatPrice(subtotalCents)}</AppText>}
		/>
	);
}
