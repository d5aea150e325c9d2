import Skeleton from "./Skeleton";

export default function FormSkeleton() {
	return (
		<>
			<Skeleton height={72} radius="control" />
			<Skeleton height={72} radius="control" />
			<Skeleton height={52} radius="control" />
			<Skeleton height={180} radius="card" />
		</>
	);
}
