import { buildStaffInvitation } from "../../../factories/staff";
import { createList } from "../responses";

export const createState = () => ({ staffMembers: [], staffInvitations: [] });

export const routes = {
	"GET /merchant/restaurants/{restaurant_id}/staff": ({ state }) => ({
		...createList(state.staffMembers),
		invitations: state.staffInvitations,
	}),
	"POST /merchant/restaurants/{restaurant_id}/staff"({ state, body }) {
		const invitation = buildStaffInvitation(body);
		const otherInvitations = state.staffInvitations.filter(({ email }) => email !== body.email);
		state.staffInvitations = [...otherInvitations, invitation];
		return invitation;
	},
	"DELETE /merchant/restaurants/{restaurant_id}/staff/{user_id}"({ state, params }) {
		state.staffMembers = state.staffMembers.filter(({ userId }) => userId !== params.user_id);
	},
	"DELETE /merchant/restaurants/{restaurant_id}/staff-invitations/{invitation_id}"({
		state,
		params,
	}) {
		state.staffInvitations = state.staffInvitations.filter(({ id }) => id !== params.invitation_id);
	},
};
