import { useNavigation, useRoute } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useQueueQuery } from "../../hooks/useMerchantQueue";
import { useQueueChanges } from "../../hooks/useQueueChanges";
import { useQueueEntrySheet } from "../../hooks/useQueueEntrySheet";
import { useQueueTabBadge } from "../../hooks/useQueueTabBadge";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { openQueue } from "../../services/navigation/openQueue";
import { showToast } from "../../stores/useToastStore";
import { formatTargetName } from "../../utils/queueMessages";
import QueryBoundary from "../ui/QueryBoundary";
import QueueBanners from "./QueueBanners";
import QueueColumn from "./QueueColumn";
import QueueColumns from "./QueueColumns";
import QueueConnectionStatus from "./QueueConnectionStatus";
import QueueEntrySheet from "./QueueEntrySheet";
import { QUEUE_SECTIONS } from "./queueSections";
import QueueSkeleton from "./QueueSkeleton";
import QueueTabs from "./QueueTabs";
import RemovalNotice from "./RemovalNotice";

const MIN_TABLET_WIDTH = 768;

/**
 * The live queue of one restaurant. The route's orderState parameter selects the column on a phone.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 */
export default function QueueBoard({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const requestedState = useRoute().params?.orderState;
	const selectedState = Object.hasOwn(QUEUE_SECTIONS, requestedState) ? requestedState : "placed";
	const isTablet = useWindowDimensions().width >= MIN_TABLET_WIDTH;
	const queueQuery = useQueueQuery(restaurant.id);
	const { sheet, openRejectSheet, openDelaySheet, closeSheet } = useQueueEntrySheet();
	const columnProps = {
		restaurant,
		queueQuery,
		onReject: openRejectSheet,
		onDelay: openDelaySheet,
	};

	useQueueTabBadge(queueQuery.data);
	useQueueChanges(queueQuery.data, {
		onEntryAdd(entry) {
			const isEntryVisible = navigation.isFocused() && (isTablet || selectedState === "placed");
			if (!isEntryVisible) {
				const title = `New ${formatTargetName(entry)}`;
				showToast({ tone: "accent", title, message: "Tap to see it.", onPress: openQueue });
			}
		},
	});

	return (
		<>
			<QueueConnectionStatus queueQuery={queueQuery} />
			<QueryBoundary query={queueQuery} skeleton={<QueueSkeleton />}>
				{(entries) => (
					<>
						<View style={styles.header}>
							{!isTablet && (
								<QueueTabs
									entries={entries}
									selectedState={selectedState}
									onChange={(orderState) => navigation.setParams({ orderState })}
								/>
							)}
							<QueueBanners restaurant={restaurant} isQueueEmpty={entries.length === 0} />
							<RemovalNotice />
						</View>
						{isTablet ? (
							<QueueColumns {...columnProps} />
						) : (
							<QueueColumn key={selectedState} state={selectedState} {...columnProps} />
						)}
					</>
				)}
			</QueryBoundary>
			<QueueEntrySheet sheet={sheet} timeZone={restaurant.timeZone} onClose={closeSheet} />
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
	});
}
