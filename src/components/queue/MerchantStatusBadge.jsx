import { getMerchantStatus } from "../../utils/merchantStatus";
import Badge from "../ui/Badge";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function MerchantStatusBadge({ restaurant }) {
	const { label, tone, icon } = getMerchantStatus(restaurant);

	return <Badge label={label} tone={tone} icon={icon} />;
}
