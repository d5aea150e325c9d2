import { useNavigation, useRoute } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Chip from "../ui/Chip";
import CreditGrantList from "./CreditGrantList";
import MemberList from "./MemberList";
import MemberSelection from "./MemberSelection";
import SentInvitationList from "./SentInvitationList";

/**
 * The visible section is the route's `peopleSection` parameter, so that InvitePeople and GiveCredit
 * can return to the list that shows their result.
 *
 * @param {{company: import("../../services/api/schema").CompanyResponse}} props
 */
export default function PeopleTab({ company }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const section = useRoute().params?.peopleSection ?? "members";
	const sectionLabels = {
		members: `Members · ${company.memberCount.toLocaleString("en-US")}`,
		invitations: `Invited · ${company.invitationCount.toLocaleString("en-US")}`,
		credits: "Credits",
	};

	const showSection = (peopleSection) => navigation.setParams({ peopleSection });
	const startSelection = () => showSection("selection");
	const openInvitePeople = () => navigation.navigate("InvitePeople");

	if (section === "selection") {
		return <MemberSelection company={company} onClose={() => showSection("members")} />;
	}
	return (
		<View style={styles.tab}>
			<View role="radiogroup" aria-label="People lists">
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.chips}
				>
					{Object.entries(sectionLabels).map(([value, label]) => (
						<Chip
							key={value}
							role="radio"
							label={label}
							isSelected={value === section}
							onPress={() => showSection(value)}
						/>
					))}
				</ScrollView>
			</View>
			{section === "members" && (
				<MemberList
					company={company}
					onInvite={openInvitePeople}
					onStartSelection={startSelection}
				/>
			)}
			{section === "invitations" && (
				<SentInvitationList company={company} onInvite={openInvitePeople} />
			)}
			{section === "credits" && <CreditGrantList company={company} onGiveCredit={startSelection} />}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		tab: { flex: 1 },
		chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
	});
}
