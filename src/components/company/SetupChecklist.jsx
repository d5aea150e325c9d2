import { useNavigation } from "@react-navigation/native";

import { useMealPlansQuery } from "../../hooks/useMealPlans";
import Badge from "../ui/Badge";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

const DONE_ROW_PROPS = {
	subtitle: undefined,
	onPress: undefined,
	trailing: <Badge tone="success" icon="checkmark" label="Done" />,
};

/**
 * The first steps of a company. Renders nothing once it has a plan and has invited someone.
 * @param {{company: import("../../services/api/schema").CompanyResponse}} props
 */
export default function SetupChecklist({ company }) {
	const navigation = useNavigation();
	const { data: mealPlans } = useMealPlansQuery(company.id);
	const hasPlan = mealPlans?.length > 0;
	const hasPeople = company.memberCount > 1 || company.invitationCount > 0;
	const canInvite = company.status === "approved";

	if (!mealPlans || (hasPlan && hasPeople)) {
		return null;
	}
	return (
		<>
			<SectionHeader
				title="Get started"
				caption={hasPlan || hasPeople ? "1 step left" : "2 steps"}
			/>
			<ListCard isHighlighted>
				<ListRow
					leading={<Illustration name="bento-box" />}
					title="Create a meal plan"
					subtitle="Choose an amount and days."
					onPress={() => navigation.navigate("MealPlanEditor")}
					{...(hasPlan && DONE_ROW_PROPS)}
				/>
				<ListRow
					leading={<Illustration name="incoming-envelope" />}
					title="Invite your people"
					subtitle={
						canInvite
							? "Paste addresses or import a file."
							: "Available once your company is active."
					}
					onPress={canInvite ? () => navigation.navigate("InvitePeople") : undefined}
					{...(hasPeople && DONE_ROW_PROPS)}
				/>
			</ListCard>
		</>
	);
}
