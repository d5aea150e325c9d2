import Skeleton from "./Skeleton";

const CARD_COUNT = 3;

/** @param {{cardHeight: number}} props */
export default function CardListSkeleton({ cardHeight }) {
	return Array.from({ length: CARD_COUNT }, (_, index) => (
		<Skeleton key={index} height={cardHeight} radius="card" />
	));
}
