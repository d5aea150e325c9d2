import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useRefundOrderMutation } from "../../hooks/useOrderHistory";
import { describeRefund, getGrossCents, isSale } from "../../utils/orderHistory";
import BottomSheet from "../modals/BottomSheet";
import MutationDialog from "../modals/MutationDialog";
import Button from "../ui/Button";
import HistoryOrderDetails from "./HistoryOrderDetails";

/**
 * One order's sheet, named "details", and its refund dialog.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").HistoryOrder} props.order Has amounts only for owners.
 * @param {ReturnType<import("../../hooks/useModalSequence").useModalSequence>} props.modals
 */
export default function HistoryOrderModals({ restaurant, order, modals }) {
	const formatPrice = useFormatPrice();
	const refundMutation = useRefundOrderMutation(restaurant.id);
	const { activeModal, closeModal, replaceModal, openPendingModal } = modals;

	const refundButton = (
		<Button
			variant="danger"
			icon="arrow-undo"
			label="Refund order"
			requiresConnection
			onPress={() => replaceModal("refund")}
		/>
	);

	return (
		<>
			<BottomSheet
				isVisible={activeModal === "details"}
				title={`Order ${order.pickupCode}`}
				onClose={closeModal}
				onHidden={openPendingModal}
				footer={order.amounts && isSale(order) && refundButton}
			>
				<HistoryOrderDetails order={order} timeZone={restaurant.timeZone} />
			</BottomSheet>
			{order.amounts && (
				<MutationDialog
					isVisible={activeModal === "refund"}
					isDestructive
					title={`Refund order ${order.pickupCode}?`}
					message={describeRefund(order, formatPrice)}
					confirmLabel={`Refund ${formatPrice(getGrossCents(order.amounts))}`}
					mutation={refundMutation}
					variables={{ orderId: order.id }}
					successTitle={`Order ${order.pickupCode} was refunded`}
					onClose={closeModal}
				/>
			)}
		</>
	);
}
