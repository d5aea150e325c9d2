import { getMerchantStatus } from "../../utils/merchantStatus";
import Banner from "../ui/Banner";
import AlarmScopeBanner from "./AlarmScopeBanner";
import PauseBanner from "./PauseBanner";
import QueuePushPrompt from "./QueuePushPrompt";

/**
 * The reasons why new orders may not arrive or be noticed.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {boolean} props.isQueueEmpty
 */
export default function QueueBanners({ restaurant, isQueueEmpty }) {
	const { explanation, tone } = getMerchantStatus(restaurant);

	return (
		<>
			{explanation ? <Banner tone={tone} message={explanation} /> : null}
			{restaurant.pausedUntil ? <PauseBanner restaurant={restaurant} /> : null}
			<QueuePushPrompt isQueueEmpty={isQueueEmpty} />
			{isQueueEmpty && <AlarmScopeBanner restaurant={restaurant} />}
		</>
	);
}
