import { StyleSheet } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { formatGroupSummary } from "../../utils/spendReport";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").SpendGroup} props.group
 * @param {import("react").ReactNode} [props.leading]
 * @param {boolean} [props.hasDetail] Also shows the e-mail address or street address.
 */
export default function SpendGroupRow({ group, leading, hasDetail = false }) {
	const formatPrice = useFormatPrice();
	const summary = formatGroupSummary(group, formatPrice);

	return (
		<ListRow
			accessible
			leading={leading}
			title={group.name}
			subtitle={hasDetail && group.detail ? `${group.detail}\n${summary}` : summary}
			trailing={
				<AppText variant="bodyStrong" style={styles.amount}>
					{formatPrice(group.totalCents)}
				</AppText>
			}
		/>
	);
}

const styles = StyleSheet.create({
	amount: { fontVariant: ["tabular-nums"] },
});
