import { useNavigation, useRoute } from "@react-navigation/native";

import CreditGrantList from "./CreditGrantList";
import MemberList from "./MemberList";
import PeopleSectionTabs from "./PeopleSectionTabs";
import SentInvitationList from "./SentInvitationList";

/**
 * The visible section is the route's `peopleSection` parameter, so that InvitePeople and GiveCredit
 * can return to the list that shows their result.
 *
 * @param {{company: import("../../services/api/schema").CompanyResponse}} props
 */
export default function PeopleTab({ company }) {
	const navigation = useNavigation();
	const section = useRoute().params?.peopleSection ?? "members";

	return (
		<>
			<PeopleSectionTabs
				company={company}
				section={section}
				onChange={(peopleSection) => navigation.setParams({ peopleSection })}
			/>
			{section === "members" && <MemberList company={company} />}
			{section === "invitations" && <SentInvitationList company={company} />}
			{section === "credits" && <CreditGrantList company={company} />}
		</>
	);
}
