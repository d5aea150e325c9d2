import { useExposedCoverHeight } from "../../hooks/useExposedCoverHeight";
import Skeleton from "../ui/Skeleton";

export default function ItemSkeleton() {
	const coverHeight = useExposedCoverHeight();

	return (
		<>
			<Skeleton height={coverHeight} radius="hero" />
			<Skeleton width="60%" height={28} />
			<Skeleton width="85%" />
			<Skeleton height={140} radius="card" />
			<Skeleton height={140} radius="card" />
		</>
	);
}
