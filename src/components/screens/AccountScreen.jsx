import { useAccountQuery } from "../../hooks/useAccount";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import ProfileCard from "../account/ProfileCard";
import SavedPlacesCard from "../account/SavedPlacesCard";
import SignOutButton from "../account/SignOutButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import Thumbnail from "../ui/Thumbnail";

export default function AccountScreen({ navigation }) {
	const { data: account } = useAccountQuery();
	const { data: savedPlaces } = useSavedPlacesQuery();

	return (
		<Screen title="Account" headerVariant="large">
			<ProfileCard account={account} />
			{account.role === "staff" && (
				<ListCard>
					<ListRow
						leading={<Thumbnail name="Restaurant" illustration="convenience-store" size={44} />}
						title="Switch to your restaurant"
						subtitle="Accept and hand over orders"
						onPress={() => navigation.popTo("MerchantTabs")}
					/>
				</ListCard>
			)}
			<SectionHeader title="Saved places" />
			<SavedPlacesCard
				savedPlaces={savedPlaces}
				onEdit={(kind) => navigation.navigate("EditPlace", { kind })}
			/>
			<SignOutButton />
		</Screen>
	);
}
