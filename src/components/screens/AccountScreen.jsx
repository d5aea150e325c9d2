import { useAccountQuery } from "../../hooks/useAccount";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import AccountRow from "../account/AccountRow";
import BusinessSection from "../account/BusinessSection";
import ProfileCard from "../account/ProfileCard";
import SavedPlacesCard from "../account/SavedPlacesCard";
import SignOutRow from "../account/SignOutRow";
import ThemeSetting from "../account/ThemeSetting";
import WalletRow from "../account/WalletRow";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";

export default function AccountScreen({ navigation }) {
	const { data: account } = useAccountQuery();
	const { data: savedPlaces } = useSavedPlacesQuery();

	return (
		<Screen title="Account" headerVariant="large">
			<ProfileCard account={account} onEdit={() => navigation.navigate("EditProfile")} />
			<ListCard>
				<WalletRow onPress={() => navigation.navigate("Wallet")} />
				<AccountRow
					illustration="bento-box"
					title="Perks"
					subtitle={`Meal plan and credit from ${account.company?.name ?? "work"}`}
					onPress={() => navigation.navigate("Perks")}
				/>
			</ListCard>

			<BusinessSection account={account} />

			<SectionHeader title="Saved places" />
			<SavedPlacesCard
				savedPlaces={savedPlaces}
				onEdit={(kind) => navigation.navigate("EditPlace", { kind })}
			/>

			<SectionHeader title="Settings" />
			<ListCard>
				<AccountRow
					illustration="bell"
					title="Notifications"
					subtitle="Choose what we tell you about"
					onPress={() => navigation.navigate("NotificationSettings")}
				/>
				<ThemeSetting />
			</ListCard>
			<ListCard>
				<SignOutRow />
				<ListRow
					icon="trash-outline"
					title="Request data deletion"
					isDestructive
					onPress={() => navigation.navigate("DataDeletion")}
				/>
			</ListCard>
		</Screen>
	);
}
