import { describeCompanyInvitation } from "../../src/utils/describeCompanyInvitation";
import { buildMealPlan } from "../factories/mealPlans";

test("describeCompanyInvitation omits the amount of a paused plan", () => {
	const mealPlan = buildMealPlan({ amountCents: 1500, isPaused: true });

	const { message } = describeCompanyInvitation({ inviterName: "Northwind", mealPlan }, String);

	expect(message).not.toContain("1500");
});
