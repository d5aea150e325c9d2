import Skeleton from "../ui/Skeleton";

export default function RunDetailSkeleton() {
	return (
		<>
			<Skeleton height={146} radius="card" />
			<Skeleton width="35%" height={26} />
			<Skeleton height={260} radius="card" />
			<Skeleton height={68} radius="card" />
		</>
	);
}
