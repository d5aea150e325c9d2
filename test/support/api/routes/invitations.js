import { createList, getRecordById } from "../responses";

export const createState = () => ({ receivedInvitations: [] });

export const routes = {
	"GET /invitations": ({ state }) => createList(state.receivedInvitations),
	"POST /invitations/{invitation_id}/accept": removeInvitation,
	"POST /invitations/{invitation_id}/decline": removeInvitation,
};

function removeInvitation({ state, params }) {
	const invitation = getRecordById(state.receivedInvitations, params.invitation_id);
	state.receivedInvitations = state.receivedInvitations.filter(({ id }) => id !== invitation.id);
}
