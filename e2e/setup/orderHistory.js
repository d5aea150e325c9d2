import { addEmployee, createCompany, createMealPlan } from "./companies";
import { acceptOrder } from "./merchantQueue";
import { placeCollectedOrder, placeOrder } from "./orders";
import { createRestaurant } from "./restaurants";

/** Creates an accepted order of $15.95: $5.00 of company credit, an $8.00 reward and $2.95 by card. */
export async function createSplitPaymentOrder(api) {
	const merchant = await createRestaurant(api, { loyaltyEnabled: true, stampsForReward: 1 });
	const employer = await createCompany(api);
	const mealPlan = await createMealPlan(employer, { amountCents: 2095 });
	const customer = await addEmployee(employer, { mealPlan });
	// This order earns the reward and leaves $5.00 of the plan.
	await placeCollectedOrder(customer, merchant);

	const order = await placeOrder(customer, merchant, { useStampReward: true });
	await acceptOrder(merchant.owner, order);
	return { merchant, customer, order };
}
