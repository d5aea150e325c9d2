import { useNavigation } from "@react-navigation/native";

import { useToday } from "../../hooks/useToday";
import {
	formatClosureDates,
	groupDatesIntoRanges,
	listUpcomingDates,
} from "../../utils/closedDates";
import { FORM_SECTIONS } from "../merchantSetup/formSections";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import AcceptingOrdersRow from "./AcceptingOrdersRow";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function OwnerSettings({ restaurant }) {
	const navigation = useNavigation();
	const today = useToday(restaurant.timeZone);
	const [nextClosure] = groupDatesIntoRanges(listUpcomingDates(restaurant.closedDates, today));

	function renderSectionRow(sectionId) {
		const { icon, label, getSummary } = FORM_SECTIONS[sectionId];
		return (
			<ListRow
				icon={icon}
				title={label}
				subtitle={getSummary(restaurant)}
				onPress={() => navigation.navigate("EditRestaurant", { sectionId })}
			/>
		);
	}

	return (
		<>
			<SectionHeader title="Availability" />
			<ListCard>
				<AcceptingOrdersRow restaurant={restaurant} />
				{renderSectionRow("hours")}
				<ListRow
					icon="calendar-outline"
					title="Closed dates"
					subtitle={
						nextClosure ? `Next: ${formatClosureDates(nextClosure, today)}` : "None planned"
					}
					onPress={() => navigation.navigate("ClosedDates")}
				/>
			</ListCard>
			<SectionHeader title="Orders and staff" />
			<ListCard>
				{renderSectionRow("ordering")}
				{renderSectionRow("capacity")}
				{renderSectionRow("rewards")}
				<ListRow
					icon="people-outline"
					title="Staff"
					subtitle="Invite and remove people"
					onPress={() => navigation.navigate("MerchantStaff")}
				/>
			</ListCard>
			<SectionHeader title="Your listing" />
			<ListCard>
				{renderSectionRow("identity")}
				{renderSectionRow("address")}
				<ListRow
					icon="image-outline"
					title="Cover photo"
					subtitle={restaurant.photo ? "Your own photo" : "Add a photo of your food"}
					onPress={() => navigation.navigate("CoverPhoto")}
				/>
			</ListCard>
		</>
	);
}
