import { EXPOSED_COVER_HEIGHT } from "../restaurant/CoverLayout";
import Skeleton from "../ui/Skeleton";

export default function ItemSkeleton() {
	return (
		<>
			<Skeleton height={EXPOSED_COVER_HEIGHT} radius="hero" />
			<Skeleton width="60%" height={28} />
			<Skeleton width="85%" />
			<Skeleton height={140} radius="card" />
			<Skeleton height={140} radius="card" />
		</>
	);
}
