import { createCustomer } from "./accounts";

export function inviteStaffMember({ restaurant, owner }, email, { isOwner = false } = {}) {
	return owner.api.post(`/merchant/restaurants/${restaurant.id}/staff`, { email, isOwner });
}

/** Creates a user who has accepted an invitation to the staff, not as an owner. */
export async function addStaffMember(merchant, profile) {
	const member = await createCustomer(merchant.owner.api, { hasCard: false, ...profile });
	const invitation = await inviteStaffMember(merchant, member.email);
	await member.api.post(`/invitations/${invitation.id}/accept`);
	return member;
}
