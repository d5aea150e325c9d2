import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useQueueQuery } from "../../hooks/useMerchantQueue";
import { useQueueAlerts } from "../../hooks/useQueueAlerts";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showToast } from "../../stores/useToastStore";
import { formatTargetName } from "../../utils/queueMessages";
import QueryBoundary from "../ui/QueryBoundary";
import QueueBanners from "./QueueBanners";
import QueueColumn from "./QueueColumn";
import QueueSkeleton from "./QueueSkeleton";
import QueueTabs from "./QueueTabs";
import RejectOrderSheet from "./RejectOrderSheet";

/**
 * The live queue of one restaurant.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 */
export default function QueueBoard({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const [selectedState, setSelectedState] = useState("placed");
	const [rejectionTarget, setRejectionTarget] = useState(null);
	const [isRejectSheetVisible, setIsRejectSheetVisible] = useState(false);
	const queueQuery = useQueueQuery(restaurant.id);
	const { noticeMessage, dismissNotice, reportTransitionError, reportFailedCaptures } =
		useQueueAlerts(queueQuery, handleNewOrder);

	const openRejectSheet = useCallback((target) => {
		setRejectionTarget(target);
		setIsRejectSheetVisible(true);
	}, []);

	function showNewOrders() {
		setSelectedState("placed");
		navigation.popTo("MerchantTabs", { screen: "MerchantQueue" });
	}

	function handleNewOrder(entry) {
		const isEntryVisible = navigation.isFocused() && selectedState === "placed";
		if (!isEntryVisible) {
			showToast({
				tone: "accent",
				title: `New ${formatTargetName(entry)}`,
				message: "Tap to see it.",
				onPress: showNewOrders,
			});
		}
	}

	return (
		<QueryBoundary query={queueQuery} skeleton={<QueueSkeleton />}>
			{(entries) => (
				<>
					<View style={styles.header}>
						<QueueTabs
							entries={entries}
							selectedState={selectedState}
							onChange={setSelectedState}
						/>
						<QueueBanners
							restaurant={restaurant}
							queueQuery={queueQuery}
							noticeMessage={noticeMessage}
							onDismissNotice={dismissNotice}
						/>
					</View>
					<QueueColumn
						key={selectedState}
						state={selectedState}
						restaurant={restaurant}
						queueQuery={queueQuery}
						onReject={openRejectSheet}
						onRunAccept={reportFailedCaptures}
						onTransitionError={reportTransitionError}
					/>
					{rejectionTarget && (
						<RejectOrderSheet
							key={rejectionTarget.id}
							target={rejectionTarget}
							isVisible={isRejectSheetVisible}
							onClose={() => setIsRejectSheetVisible(false)}
							onConflict={reportTransitionError}
						/>
					)}
				</>
			)}
		</QueryBoundary>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
	});
}
