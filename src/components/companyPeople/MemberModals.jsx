import { useNavigation } from "@react-navigation/native";

import { useAccountQuery } from "../../hooks/useAccount";
import {
	useRemoveCompanyMemberMutation,
	useSetAdminStatusMutation,
} from "../../hooks/useCompanyMembers";
import { useMealPlansQuery } from "../../hooks/useMealPlans";
import { getAdminStatusDialog } from "../../utils/companyMembers";
import { getMealPlanName } from "../../utils/mealPlanMessages";
import BottomSheet from "../modals/BottomSheet";
import MutationDialog from "../modals/MutationDialog";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import AssignPlanSheet from "./AssignPlanSheet";

/**
 * One member's action sheet, named "actions", and the modals that it leads to.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {import("../../services/api/schema").CompanyMemberResponse} props.member
 * @param {ReturnType<import("../../hooks/useModalSequence").useModalSequence>} props.modals
 */
export default function MemberModals({ company, member, modals }) {
	const navigation = useNavigation();
	const { data: mealPlans } = useMealPlansQuery(company.id);
	const adminStatusMutation = useSetAdminStatusMutation(company.id);
	const removeMutation = useRemoveCompanyMemberMutation(company.id);
	const { userId, displayName, isAdmin } = member;
	const isCurrentUser = useAccountQuery().data.id === userId;
	const { activeModal, closeModal, replaceModal, openPendingModal } = modals;

	function openGiveCredit() {
		closeModal();
		navigation.navigate("GiveCredit", { members: [member] });
	}

	return (
		<>
			<BottomSheet
				isVisible={activeModal === "actions"}
				title={displayName}
				onClose={closeModal}
				onHidden={openPendingModal}
			>
				<AppText color="textSecondary">{member.email}</AppText>
				<ListCard>
					<ListRow
						icon="restaurant-outline"
						title="Change plan"
						subtitle={getMealPlanName(member.mealPlanId, mealPlans)}
						onPress={() => replaceModal("mealPlan")}
					/>
					<ListRow icon="gift-outline" title="Give credit" onPress={openGiveCredit} />
					<ListRow
						icon="key-outline"
						title={isAdmin ? "Remove admin access" : "Make an admin"}
						onPress={() => replaceModal("adminStatus")}
					/>
					{!isCurrentUser && (
						<ListRow
							isDestructive
							icon="person-remove-outline"
							title={`Remove from ${company.name}`}
							onPress={() => replaceModal("removal")}
						/>
					)}
				</ListCard>
			</BottomSheet>
			<AssignPlanSheet
				isVisible={activeModal === "mealPlan"}
				company={company}
				members={[member]}
				initialMealPlanId={member.mealPlanId}
				onClose={closeModal}
			/>
			<MutationDialog
				isVisible={activeModal === "adminStatus"}
				{...getAdminStatusDialog(member, isCurrentUser)}
				mutation={adminStatusMutation}
				variables={{ userId, isAdmin: !isAdmin }}
				successTitle={`${displayName} is ${isAdmin ? "no longer" : "now"} an admin`}
				onClose={closeModal}
			/>
			<MutationDialog
				isVisible={activeModal === "removal"}
				isDestructive
				title={`Remove ${displayName}?`}
				message="Their meal plan and any unspent credit end straight away, and they leave the company's team. Their past orders stay in your reports."
				confirmLabel="Remove"
				mutation={removeMutation}
				variables={userId}
				successTitle={`${displayName} was removed`}
				onClose={closeModal}
			/>
		</>
	);
}
