import { useNavigation } from "@react-navigation/native";

import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import AccountRow from "./AccountRow";

/** @param {{account: import("../../services/api/schema").AccountResponse}} props */
export default function BusinessSection({ account }) {
	const navigation = useNavigation();
	const { role, company } = account;

	return (
		<>
			<SectionHeader title="For business" />
			<ListCard>
				{role === "staff" && (
					<AccountRow
						illustration="convenience-store"
						title="Switch to your restaurant"
						subtitle="Accept and hand over orders"
						onPress={() => navigation.popTo("MerchantTabs")}
					/>
				)}
				{role === "admin" && (
					<AccountRow
						illustration="office-building"
						title="Company portal"
						subtitle="People, meal plans and spend"
						onPress={() => navigation.navigate("CompanyPortal")}
					/>
				)}
				{role === "customer" && (
					<AccountRow
						illustration="convenience-store"
						title="Add your restaurant"
						subtitle="Take pickup orders on Swingby"
						onPress={() => navigation.navigate("RestaurantSetup")}
					/>
				)}
				{role === "customer" && !company && (
					<AccountRow
						illustration="briefcase"
						title="Swingby for your company"
						subtitle="Treat your team to lunch"
						onPress={() => navigation.navigate("CreateCompany")}
					/>
				)}
			</ListCard>
		</>
	);
}
