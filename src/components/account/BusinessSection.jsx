import { useNavigation } from "@react-navigation/native";

import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import AccountRow from "./AccountRow";

/**
 * Offers a customer the registration of a restaurant, and of a company unless they are in one.
 *
 * @param {{isInCompany: boolean}} props
 */
export default function BusinessSection({ isInCompany }) {
	const navigation = useNavigation();

	return (
		<>
			<SectionHeader title="For business" />
			<ListCard>
				<AccountRow
					illustration="convenience-store"
					title="Add your restaurant"
					subtitle="Take pickup orders"
					onPress={() => navigation.navigate("RestaurantSetup")}
				/>
				{!isInCompany && (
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
