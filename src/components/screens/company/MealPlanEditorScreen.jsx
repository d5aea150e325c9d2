import { useState } from "react";

import { useMealPlansQuery } from "../../../hooks/useMealPlans";
import AdminGuard from "../../company/AdminGuard";
import MealPlanForm from "../../companyPerks/MealPlanForm";
import PlanCreatedView from "../../companyPerks/PlanCreatedView";
import FormSkeleton from "../../ui/FormSkeleton";
import QueryBoundary from "../../ui/QueryBoundary";
import Screen from "../../ui/Screen";

export default function MealPlanEditorScreen({ route }) {
	const mealPlanId = route.params?.mealPlanId;

	return (
		<AdminGuard skeleton={<FormSkeleton />}>
			{(company) =>
				mealPlanId ? (
					<ExistingPlanEditor company={company} mealPlanId={mealPlanId} />
				) : (
					<NewPlanEditor company={company} />
				)
			}
		</AdminGuard>
	);
}

function NewPlanEditor({ company }) {
	const [createdPlan, setCreatedPlan] = useState(null);

	return createdPlan ? (
		<PlanCreatedView company={company} mealPlan={createdPlan} />
	) : (
		<MealPlanForm company={company} onCreated={setCreatedPlan} />
	);
}

function ExistingPlanEditor({ company, mealPlanId }) {
	const mealPlansQuery = useMealPlansQuery(company.id);

	if (!mealPlansQuery.data) {
		return (
			<Screen title="Edit plan">
				<QueryBoundary query={mealPlansQuery} skeleton={<FormSkeleton />} />
			</Screen>
		);
	}
	return (
		<MealPlanForm
			company={company}
			mealPlan={mealPlansQuery.data.find(({ id }) => id === mealPlanId)}
		/>
	);
}
