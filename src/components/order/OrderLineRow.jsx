import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { formatLineTitle } from "../../utils/orderLines";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";
import Thumbnail from "../ui/Thumbnail";

/** @param {{line: import("../../services/api/schema").OrderLine}} props */
export default function OrderLineRow({ line }) {
	const formatPrice = useFormatPrice();
	const photoUrl = useMediaUrl(line.photo?.thumbnailPath);
	const details = [line.optionNames.join(", "), line.note && `“${line.note}”`];

	return (
		<ListRow
			accessible
			title={formatLineTitle(line)}
			subtitle={details.filter(Boolean).join("\n")}
			leading={<Thumbnail name={line.name} uri={photoUrl} illustration={line.illustration} />}
			trailing={<AppText>{formatPrice(line.unitPriceCents * line.quantity)}</AppText>}
		/>
	);
}
