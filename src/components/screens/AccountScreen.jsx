import { useAccountQuery } from "../../hooks/useAccount";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import AccountRow from "../account/AccountRow";
import AccountTiles from "../account/AccountTiles";
import BusinessSection from "../account/BusinessSection";
import HelpSection from "../account/HelpSection";
import ProfileCard from "../account/ProfileCard";
import RoleShortcutCard from "../account/RoleShortcutCard";
import SavedPlacesCard from "../account/SavedPlacesCard";
import SignOutRow from "../account/SignOutRow";
import ThemeSetting from "../account/ThemeSetting";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";

export default function AccountScreen({ navigation }) {
	const { data: account } = useAccountQuery();
	const { data: savedPlaces } = useSavedPlacesQuery();
	const isCustomer = account.role === "customer";

	return (
		<Screen title="Account" headerVariant="large">
			<ProfileCard account={account} onEdit={() => navigation.navigate("EditProfile")} />
			{!isCustomer && <RoleShortcutCard role={account.role} />}
			<AccountTiles company={account.company} />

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
					subtitle="Choose what we send"
					onPress={() => navigation.navigate("NotificationSettings")}
				/>
				<ThemeSetting />
			</ListCard>

			{isCustomer && <BusinessSection isInCompany={account.company !== null} />}
			<HelpSection />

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
