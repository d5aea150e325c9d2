import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useDeleteIncentiveMutation, useIncentivesQuery } from "../../hooks/useIncentives";
import { useToday } from "../../hooks/useToday";
import MutationDialog from "../modals/MutationDialog";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import IncentiveCard from "./IncentiveCard";
import PerkList from "./PerkList";

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function IncentivesTab({ company }) {
	const navigation = useNavigation();
	const today = useToday(company.timeZone);
	const incentivesQuery = useIncentivesQuery(company.id);
	const deleteMutation = useDeleteIncentiveMutation(company.id);
	// The selection outlasts the dialog, which shows it while it fades out.
	const [selectedIncentive, setSelectedIncentive] = useState(null);
	const [isDialogVisible, setIsDialogVisible] = useState(false);
	const openForm = () => navigation.navigate("CreateIncentive");

	function openDialog(incentive) {
		setSelectedIncentive(incentive);
		setIsDialogVisible(true);
	}

	return (
		<>
			<PerkList
				query={incentivesQuery}
				action={<Button label="New incentive" onPress={openForm} />}
				renderItem={({ item }) => (
					<IncentiveCard incentive={item} today={today} onEnd={() => openDialog(item)} />
				)}
				skeleton={<CardListSkeleton cardHeight={204} />}
				emptyState={
					<EmptyStateView
						illustration="sparkles"
						title="Back a local favourite"
						message="An incentive makes your people's credit worth more at one restaurant, until a date you choose."
						actionLabel="Create an incentive"
						onAction={openForm}
					/>
				}
			/>
			{selectedIncentive && (
				<MutationDialog
					isVisible={isDialogVisible}
					isDestructive
					title={`End the ${selectedIncentive.bonusPercent}% bonus?`}
					message={`New orders at ${selectedIncentive.restaurant.name} won't get it. Orders already placed keep it.`}
					confirmLabel="End incentive"
					cancelLabel="Keep it"
					mutation={deleteMutation}
					variables={selectedIncentive.id}
					successTitle="Incentive ended"
					onClose={() => setIsDialogVisible(false)}
				/>
			)}
		</>
	);
}
