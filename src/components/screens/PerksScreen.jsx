import { ScrollView, StyleSheet } from "react-native";

import { useReceivedInvitationsQuery } from "../../hooks/useInvitations";
import { usePerksQuery } from "../../hooks/usePerks";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { refetchQueries } from "../../utils/refetchQueries";
import InvitationList from "../invitations/InvitationList";
import MemberPerks from "../perks/MemberPerks";
import NoCompanyView from "../perks/NoCompanyView";
import PerksSkeleton from "../perks/PerksSkeleton";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import Screen from "../ui/Screen";

export default function PerksScreen() {
	const styles = useThemedStyles(createStyleSheet);
	const perksQuery = usePerksQuery();
	const invitationsQuery = useReceivedInvitationsQuery("company");
	const refetch = () => refetchQueries([perksQuery, invitationsQuery]);

	const emptyState = (
		<QueryBoundary query={invitationsQuery} skeleton={<PerksSkeleton />}>
			{(invitations) => invitations.length === 0 && <NoCompanyView />}
		</QueryBoundary>
	);

	return (
		<Screen title="Perks" isScrollable={false}>
			<ScrollView
				refreshControl={<QueryRefreshControl query={{ refetch }} />}
				contentContainerStyle={styles.content}
			>
				<InvitationList invitations={invitationsQuery.data} />
				<QueryBoundary query={perksQuery} skeleton={<PerksSkeleton />}>
					{(perks) => (perks.company ? <MemberPerks perks={perks} /> : emptyState)}
				</QueryBoundary>
			</ScrollView>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
	});
}
