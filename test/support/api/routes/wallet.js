import { buildPaymentMethod } from "../../../factories/wallet";
import { createList } from "../responses";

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
};
