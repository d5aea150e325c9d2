import Skeleton from "../ui/Skeleton";

export default function OrderStatusSkeleton() {
	return (
		<>
			<Skeleton width="65%" height={34} />
			<Skeleton width="85%" />
			<Skeleton height={48} />
			<Skeleton height={194} radius="hero" />
			<Skeleton height={226} radius="card" />
		</>
	);
}
