import {
	buildCreditGrant,
	buildRosterPreview,
	buildSentInvitation,
} from "../../../factories/companyPeople";
import { createPage, getRecordById } from "../responses";

export const createState = () => ({
	companyMembers: [],
	sentInvitations: [],
	creditGrants: [],
	rosterPreview: buildRosterPreview(),
});

export const routes = {
	"GET /companies/{company_id}/members": ({ state, query }) =>
		searchByEmail(state.companyMembers, query),
	"PATCH /companies/{company_id}/members/{user_id}": ({ state, params, body }) =>
		updateMembers(state, [params.user_id], body),
	"DELETE /companies/{company_id}/members/{user_id}": ({ state, params }) => {
		state.companyMembers = state.companyMembers.filter(({ userId }) => userId !== params.user_id);
	},
	"POST /companies/{company_id}/meal-plan-assignments": ({ state, body }) =>
		updateMembers(state, body.userIds, { mealPlanId: body.mealPlanId }),

	"POST /companies/{company_id}/roster-preview": ({ state }) => state.rosterPreview,
	"GET /companies/{company_id}/invitations": ({ state, query }) =>
		searchByEmail(state.sentInvitations, query),
	"POST /companies/{company_id}/invitations": ({ state, body: { emails, mealPlanId } }) => {
		state.sentInvitations.push(
			...emails.map((email) => buildSentInvitation({ email, mealPlanId })),
		);
		return { invitedCount: emails.length, skippedCount: 0 };
	},
	"POST /companies/{company_id}/invitations/{invitation_id}/resend": ({ state, params }) => {
		getRecordById(state.sentInvitations, params.invitation_id).sentAt = new Date().toISOString();
	},
	"DELETE /companies/{company_id}/invitations/{invitation_id}": ({ state, params }) => {
		state.sentInvitations = state.sentInvitations.filter(({ id }) => id !== params.invitation_id);
	},

	"GET /companies/{company_id}/credits": ({ state, query }) =>
		createPage(state.creditGrants, query),
	"POST /companies/{company_id}/credits": ({ state, body: { userIds, ...fields } }) => {
		const grant = buildCreditGrant({
			...fields,
			recipientCount: (userIds ?? state.companyMembers).length,
		});
		state.creditGrants.unshift(grant);
		return grant;
	},
};

function searchByEmail(records, { q = "", ...pageQuery }) {
	return createPage(
		records.filter(({ email }) => email.includes(q)),
		pageQuery,
	);
}

function updateMembers(state, userIds, changes) {
	state.companyMembers = state.companyMembers.map((member) =>
		userIds === null || userIds.includes(member.userId) ? { ...member, ...changes } : member,
	);
}
