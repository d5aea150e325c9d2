import { View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { formatCount } from "../../utils/formatCount";
import AppText from "../ui/AppText";
import HeroCard from "../ui/HeroCard";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").SalesReport} props.report
 * @param {string} props.illustration
 */
export default function SalesSummaryCard({ report: { totalCents, orderCount }, illustration }) {
	const formatPrice = useFormatPrice();

	return (
		<HeroCard illustration={illustration} illustrationSize={56}>
			<View accessible>
				<AppText variant="overline" color="onPrimary">
					Total sales, with tax
				</AppText>
				<AppText variant="display" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
					{formatPrice(totalCents)}
				</AppText>
				<AppText variant="captionStrong" color="onPrimary">
					{formatCount(orderCount, "order")}
					{orderCount > 1 && ` · ${formatPrice(Math.round(totalCents / orderCount))}\u00A0average`}
				</AppText>
			</View>
		</HeroCard>
	);
}
