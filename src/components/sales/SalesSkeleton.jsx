import Skeleton from "../ui/Skeleton";

/** The shapes of the summary, the chart and a list. */
export default function SalesSkeleton() {
	return (
		<>
			<Skeleton height={117} radius="hero" />
			<Skeleton height={222} radius="card" />
			<Skeleton width="40%" height={24} />
			<Skeleton height={200} radius="card" />
		</>
	);
}
