import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	formatRunOrderLabels,
	isPartlyAccepted,
	labelRunOrders,
	selectPlacedOrders,
} from "../../utils/queueRuns";
import Banner from "../ui/Banner";
import Divider from "../ui/Divider";
import RunOrderSection from "./RunOrderSection";
import RunSummary from "./RunSummary";

// A longer list would push the entry's buttons and the following entries off the screen.
const MAX_UNCOLLAPSED_ORDER_COUNT = 4;

/**
 * The orders of a run. A large run starts collapsed to its totals.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.entry
 * @param {(runOrder: object) => void} props.onReject
 */
export default function RunOrderList({ entry, onReject }) {
	const styles = useThemedStyles(createStyleSheet);
	const [isExpanded, setIsExpanded] = useState(false);
	const runOrders = labelRunOrders(entry);
	const isCollapsible = runOrders.length > MAX_UNCOLLAPSED_ORDER_COUNT;
	const hasMixedStates = isPartlyAccepted(entry);

	return (
		<>
			{hasMixedStates && (
				<Banner
					tone="accent"
					icon="time"
					message={`We couldn't confirm every payment. Still to accept: ${formatRunOrderLabels(selectPlacedOrders(runOrders))}`}
				/>
			)}
			{isCollapsible && (
				<RunSummary
					runOrders={runOrders}
					isExpanded={isExpanded}
					onToggle={() => setIsExpanded(!isExpanded)}
				/>
			)}
			{(isExpanded || !isCollapsible) && (
				<View style={styles.orders}>
					{runOrders.map((runOrder, index) => (
						<Fragment key={runOrder.id}>
							{index > 0 && <Divider />}
							<RunOrderSection
								runOrder={runOrder}
								isStateVisible={hasMixedStates}
								onReject={runOrders.length > 1 ? onReject : undefined}
							/>
						</Fragment>
					))}
				</View>
			)}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		orders: { gap: spacing.sm },
	});
}
