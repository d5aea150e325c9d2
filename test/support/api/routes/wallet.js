import { buildPaymentMethod } from "../../../factories/wallet";
import { createList, getRecordById } from "../responses";

export const createState = () => ({ paymentMethods: [buildPaymentMethod()] });

export const routes = {
	"GET /payment-methods": ({ state }) => createList(state.paymentMethods),
	"POST /payment-methods": ({ state, body: { providerRef, ...card } }) => {
		const paymentMethod = buildPaymentMethod({
			...card,
			isDefault: state.paymentMethods.length === 0,
		});
		state.paymentMethods.push(paymentMethod);
		return paymentMethod;
	},
	"PATCH /payment-methods/{payment_method_id}": ({ state, params, body }) =>
		Object.assign(getRecordById(state.paymentMethods, params.payment_method_id), body),
	"DELETE /payment-methods/{payment_method_id}": ({ state, params }) => {
		const paymentMethod = getRecordById(state.paymentMethods, params.payment_method_id);
		state.paymentMethods = state.paymentMethods.filter((method) => method !== paymentMethod);
	},
};
