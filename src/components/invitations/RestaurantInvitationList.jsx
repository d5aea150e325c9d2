import { useReceivedInvitationsQuery } from "../../hooks/useInvitations";
import InvitationList from "./InvitationList";

/** For users who don't reach Home: those without a saved place, and staff of another restaurant. */
export default function RestaurantInvitationList() {
	const { data: invitations } = useReceivedInvitationsQuery("restaurant");

	return <InvitationList invitations={invitations} />;
}
