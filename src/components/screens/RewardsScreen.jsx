import { StyleSheet, View } from "react-native";

import { usePointsHistoryQuery, useRewardsQuery } from "../../hooks/useRewards";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { refetchQueries } from "../../utils/refetchQueries";
import EarnPointsCard from "../rewards/EarnPointsCard";
import PointsEntryRow from "../rewards/PointsEntryRow";
import RewardsOverview from "../rewards/RewardsOverview";
import RewardsSkeleton from "../rewards/RewardsSkeleton";
import PagedList from "../ui/PagedList";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import Skeleton from "../ui/Skeleton";

export default function RewardsScreen() {
	const styles = useThemedStyles(createStyleSheet);
	const rewardsQuery = useRewardsQuery();
	const historyQuery = usePointsHistoryQuery();
	const lastEntry = historyQuery.data?.pages.at(-1).items.at(-1);
	const refetch = () => refetchQueries([rewardsQuery, historyQuery]);

	return (
		<Screen title="Rewards" headerVariant="large" isScrollable={false}>
			<QueryBoundary query={rewardsQuery} skeleton={<RewardsSkeleton />}>
				{(rewards) => (
					<PagedList
						testID="rewards-list"
						query={historyQuery}
						refreshControl={<QueryRefreshControl query={{ refetch }} />}
						ListHeaderComponent={
							<View style={styles.header}>
								<RewardsOverview rewards={rewards} />
								<SectionHeader title="Points history" />
							</View>
						}
						renderItem={({ item, index }) => (
							<PointsEntryRow entry={item} isFirst={index === 0} isLast={item === lastEntry} />
						)}
						skeleton={<Skeleton height={132} radius="card" />}
						emptyState={<EarnPointsCard />}
						contentContainerStyle={styles.content}
					/>
				)}
			</QueryBoundary>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { gap: 0 },
		header: { gap: spacing.md, marginBottom: spacing.md },
	});
}
