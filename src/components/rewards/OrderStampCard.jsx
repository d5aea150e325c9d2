import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useNow } from "../../hooks/useNow";
import { useRewardsQuery } from "../../hooks/useRewards";
import {
	clampStamps,
	describeNextStamp,
	formatRemainingStamps,
	formatRewardValue,
	getStampCard,
} from "../../utils/stampCards";
import { MINUTE_MS } from "../../utils/time";
import NoticeCard from "../ui/NoticeCard";
import RewardCelebration from "./RewardCelebration";
import StampGrid from "./StampGrid";

const RECENT_COLLECTION_MS = 10 * MINUTE_MS;

/**
 * What order will earn, or has earned. Renders nothing if it earns no stamp.
 *
 * @param {{order: import("../../services/api/schema").OrderResponse}} props
 */
export default function OrderStampCard({ order }) {
	const { restaurant, stampOutcome, isActive, state } = order;

	if (!restaurant.loyaltyEnabled) {
		return null;
	}
	if (stampOutcome) {
		return <StampOutcome order={order} />;
	}
	return isActive && state !== "pending_payment" ? <NextStamp restaurant={restaurant} /> : null;
}

function NextStamp({ restaurant }) {
	const formatPrice = useFormatPrice();
	const { data: rewards } = useRewardsQuery();

	if (!rewards) {
		return <NoticeCard title="This order earns a stamp" message="It's yours when you collect" />;
	}
	return <NoticeCard {...describeNextStamp(getStampCard(rewards, restaurant), formatPrice)} />;
}

function StampOutcome({ order: { restaurant, stampOutcome, collectedAt } }) {
	const now = useNow(MINUTE_MS);
	const hasFilledCard = stampOutcome === "reward_earned";

	// The API has only the card's current state, which later orders may have changed.
	if (now - Date.parse(collectedAt) > RECENT_COLLECTION_MS) {
		const title = hasFilledCard ? "This order filled a stamp card" : "This order earned a stamp";
		return <NoticeCard title={title} />;
	}
	return hasFilledCard ? (
		<FilledCard restaurant={restaurant} />
	) : (
		<NewStamp restaurant={restaurant} />
	);
}

function NewStamp({ restaurant }) {
	const formatPrice = useFormatPrice();
	const { data: rewards, isFetchedAfterMount, isSuccess } = useRewardsQuery();

	// A cached card predates this stamp.
	if (!isFetchedAfterMount || !isSuccess) {
		return <NoticeCard title="You earned a stamp" />;
	}
	const stampCard = getStampCard(rewards, restaurant);
	return (
		<NoticeCard title="You earned a stamp" message={formatRemainingStamps(stampCard, formatPrice)}>
			<StampGrid restaurant={restaurant} stamps={clampStamps(stampCard)} isLastStampNew />
		</NoticeCard>
	);
}

function FilledCard({ restaurant }) {
	const formatPrice = useFormatPrice();

	return (
		<NoticeCard
			illustration="party-popper"
			title="You filled your stamp card!"
			message={`That's ${formatRewardValue(restaurant, formatPrice)} at ${restaurant.name}`}
			isHighlighted
		>
			<StampGrid restaurant={restaurant} stamps={restaurant.stampsForReward} isLastStampNew />
			<RewardCelebration />
		</NoticeCard>
	);
}
