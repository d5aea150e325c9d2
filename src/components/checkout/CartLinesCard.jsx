import { useNavigation } from "@react-navigation/native";

import { useConfirmDialog } from "../../hooks/useConfirmDialog";
import { useCartStore } from "../../stores/useCartStore";
import { getLineIdentity } from "../../utils/cartLines";
import { getLineNotice } from "../../utils/checkoutNotices";
import ConfirmDialog from "../modals/ConfirmDialog";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import CartLineRow from "./CartLineRow";
import NoticeBanner from "./NoticeBanner";

/** The cart's lines at their quoted prices, each flagged if the quote refused it. */
export default function CartLinesCard({ restaurantId, quoteQuery, onChooseTime }) {
	const navigation = useNavigation();
	const { lines, run, setLineQuantity } = useCartStore();
	const { openDialog, dialogProps } = useConfirmDialog();
	const quotedPricesByIdentity = new Map(
		quoteQuery.data?.lines.map((line) => [getLineIdentity(line), line.unitPriceCents]),
	);

	function editLine({ menuItemId, key }) {
		navigation.navigate("Item", { restaurantId, menuItemId, lineKey: key });
	}

	function confirmRemoval({ key, name }) {
		openDialog({
			title: `Remove ${name}?`,
			message: "It comes out of your cart, along with any choices and note.",
			confirmLabel: "Remove",
			cancelLabel: "Keep it",
			isDestructive: true,
			onConfirm: () => setLineQuantity(key, 0),
		});
	}

	return (
		<>
			<ListCard>
				{lines.map((line, index) => (
					<CartLineRow
						key={line.key}
						line={line}
						unitPriceCents={quotedPricesByIdentity.get(getLineIdentity(line))}
						onEdit={() => editLine(line)}
						onQuantityChange={(quantity) => setLineQuantity(line.key, quantity)}
						onRemove={() => confirmRemoval(line)}
					>
						<NoticeBanner
							notice={getLineNotice(quoteQuery.error, index, run !== null)}
							actionHandlers={{
								chooseTime: onChooseTime,
								edit: () => editLine(line),
								remove: () => setLineQuantity(line.key, 0),
							}}
						/>
					</CartLineRow>
				))}
				<ListRow
					icon="add-circle-outline"
					title="Add more"
					onPress={() => navigation.popTo("Restaurant", { restaurantId })}
				/>
			</ListCard>
			{dialogProps && <ConfirmDialog {...dialogProps} />}
		</>
	);
}
