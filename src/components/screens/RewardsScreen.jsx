import { FlatList, StyleSheet, View } from "react-native";

import { useRewardsQuery } from "../../hooks/useRewards";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import RewardsSummary from "../rewards/RewardsSummary";
import StampCard from "../rewards/StampCard";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import Skeleton from "../ui/Skeleton";

export default function RewardsScreen({ navigation }) {
	const styles = useThemedStyles(createStyleSheet);
	const query = useRewardsQuery();
	const stampCards = query.data?.stampCards ?? [];

	return (
		<Screen title="Rewards" headerVariant="large" isScrollable={false}>
			<FlatList
				data={stampCards}
				keyExtractor={(stampCard) => stampCard.restaurantId}
				renderItem={({ item }) => <StampCard stampCard={item} />}
				refreshControl={<QueryRefreshControl query={query} />}
				ListHeaderComponent={
					stampCards.length > 0 ? (
						<View style={styles.header}>
							<RewardsSummary stampCards={stampCards} />
							<SectionHeader title="Stamp cards" />
						</View>
					) : null
				}
				ListEmptyComponent={
					<QueryBoundary query={query} skeleton={<RewardsSkeleton />}>
						{() => (
							<EmptyStateView
								illustration="wrapped-gift"
								title="No stamps yet"
								message="Order from places with a stamp card, and every full card earns free food."
								actionLabel="Find a place"
								onAction={() => navigation.navigate("Home")}
							/>
						)}
					</QueryBoundary>
				}
				contentContainerStyle={styles.content}
			/>
		</Screen>
	);
}

function RewardsSkeleton() {
	return (
		<>
			<Skeleton height={128} radius="hero" />
			<Skeleton width="40%" height={24} />
			<Skeleton height={124} radius="card" />
			<Skeleton height={124} radius="card" />
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
		header: { gap: spacing.md },
	});
}
