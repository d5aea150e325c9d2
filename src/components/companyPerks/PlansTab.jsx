import { useNavigation } from "@react-navigation/native";

import { useMealPlansQuery } from "../../hooks/useMealPlans";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import MealPlanCard from "./MealPlanCard";
import PerkList from "./PerkList";

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function PlansTab({ company }) {
	const navigation = useNavigation();
	const mealPlansQuery = useMealPlansQuery(company.id);
	const openEditor = (mealPlanId) => navigation.navigate("MealPlanEditor", { mealPlanId });

	return (
		<PerkList
			query={mealPlansQuery}
			action={<Button label="New plan" onPress={() => openEditor()} />}
			renderItem={({ item }) => (
				<MealPlanCard mealPlan={item} onPress={() => openEditor(item.id)} />
			)}
			skeleton={<CardListSkeleton cardHeight={220} />}
			emptyState={
				<EmptyStateView
					illustration="bento-box"
					title="Put lunch on the company"
					message="A plan gives each person an amount a day, week or month. You pay only for what they order."
					actionLabel="Create a plan"
					onAction={openEditor}
				/>
			}
		/>
	);
}
