import { useNavigation } from "@react-navigation/native";

import ListCard from "../ui/ListCard";
import AccountRow from "./AccountRow";

/** @param {{role: "staff" | "admin"}} props */
export default function RoleShortcutCard({ role }) {
	const navigation = useNavigation();

	return (
		<ListCard isHighlighted>
			{role === "staff" ? (
				<AccountRow
					illustration="convenience-store"
					title="Switch to your restaurant"
					subtitle="Accept and hand over orders"
					onPress={() => navigation.popTo("MerchantTabs")}
				/>
			) : (
				<AccountRow
					illustration="office-building"
					title="Company portal"
					subtitle="People, meal plans and spend"
					onPress={() => navigation.navigate("CompanyPortal")}
				/>
			)}
		</ListCard>
	);
}
