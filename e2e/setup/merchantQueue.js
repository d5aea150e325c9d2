export function acceptOrder(staff, order, prepMinutes = 12) {
	return staff.api.post(`/merchant/orders/${order.id}/accept`, { prepMinutes });
}

export function rejectOrder(staff, order, reason = "Too busy right now") {
	return staff.api.post(`/merchant/orders/${order.id}/reject`, { reason });
}

export function markOrderReady(staff, order) {
	return staff.api.post(`/merchant/orders/${order.id}/ready`);
}

export function markOrderCollected(staff, order) {
	return staff.api.post(`/merchant/orders/${order.id}/collect`);
}

export function refundOrder(owner, order) {
	return owner.api.post(`/merchant/orders/${order.id}/refund`);
}

export function pauseOrders({ owner, restaurant }, minutes = 30) {
	return owner.api.put(`/merchant/restaurants/${restaurant.id}/pause`, { minutes });
}
