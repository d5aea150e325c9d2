import { getCuisine } from "../../constants/cuisines";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import Thumbnail from "../ui/Thumbnail";

/** @param {{restaurant: import("../../services/api/schema").RestaurantSummary, size?: number}} props */
export default function RestaurantThumbnail({ restaurant, size }) {
	const photoUrl = useMediaUrl(restaurant.photo?.thumbnailPath);
	const { illustration } = getCuisine(restaurant.cuisines[0]);

	return (
		<Thumbnail name={restaurant.name} uri={photoUrl} illustration={illustration} size={size} />
	);
}
