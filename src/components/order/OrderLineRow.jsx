import { useFormatPrice } from "../../hooks/useFormatPrice";
import { formatLineTitle } from "../../utils/orderLines";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";
import LineThumbnail from "./LineThumbnail";

/** @param {{line: import("../../services/api/schema").OrderLine}} props */
export default function OrderLineRow({ line }) {
	const formatPrice = useFormatPrice();
	const details = [line.optionNames.join(", "), line.note && `“${line.note}”`];

	return (
		<ListRow
			accessible
			title={formatLineTitle(line)}
			subtitle={details.filter(Boolean).join("\n")}
			leading={<LineThumbnail line={line} />}
			trailing={<AppText>{formatPrice(line.unitPriceCents * line.quantity)}</AppText>}
		/>
	);
}
