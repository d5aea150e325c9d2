import { useReceivedInvitationsQuery } from "../../hooks/useInvitations";
import InvitationList from "./InvitationList";

/** Lets new staff join their restaurant without first saving a place. */
export default function RestaurantInvitationList() {
	const { data: invitations } = useReceivedInvitationsQuery("restaurant");

	return <InvitationList invitations={invitations} />;
}
