import { useIsOffline } from "../../hooks/useIsOffline";
import { getMerchantStatus } from "../../utils/merchantStatus";
import Banner from "../ui/Banner";

/**
 * The warnings that stay above the queue while it scrolls.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {import("@tanstack/react-query").UseQueryResult} props.queueQuery
 * @param {string} [props.noticeMessage]
 * @param {() => void} props.onDismissNotice
 */
export default function QueueBanners({ restaurant, queueQuery, noticeMessage, onDismissNotice }) {
	const isOffline = useIsOffline();
	const { explanation, tone } = getMerchantStatus(restaurant);

	return (
		<>
			{explanation ? <Banner tone={tone} message={explanation} /> : null}
			{queueQuery.isRefetchError && !isOffline && (
				<Banner
					tone="accent"
					icon="cloud-offline"
					message="We can't check for new orders right now."
					actionLabel="Try again"
					onAction={queueQuery.refetch}
				/>
			)}
			{noticeMessage ? (
				<Banner
					tone="danger"
					message={noticeMessage}
					actionLabel="Got it"
					onAction={onDismissNotice}
				/>
			) : null}
		</>
	);
}
