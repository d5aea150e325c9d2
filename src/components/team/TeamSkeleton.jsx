import { StyleSheet } from "react-native";

import CardListSkeleton from "../ui/CardListSkeleton";
import Skeleton from "../ui/Skeleton";

export default function TeamSkeleton() {
	return (
		<>
			<Skeleton width={150} height={56} radius="pill" style={styles.centered} />
			<Skeleton width="60%" height={44} style={styles.centered} />
			<Skeleton height={44} radius="control" />
			<CardListSkeleton cardHeight={72} />
		</>
	);
}

const styles = StyleSheet.create({
	centered: { alignSelf: "center" },
});
