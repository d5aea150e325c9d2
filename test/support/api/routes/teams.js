import { buildTeam } from "../../../factories/teams";
import { createList, createPage, getRecordById } from "../responses";

// Every team shares `teamMembers`.
export const createState = () => ({ teams: [], teamMembers: [] });

export const routes = {
	"GET /teams": ({ state }) => createList(state.teams),
	"POST /teams": ({ state, body }) => addTeam(state, { ...body, memberCount: 1 }),
	"POST /teams/preview": () => ({ name: "Design team", memberCount: 4 }),
	"POST /teams/join": ({ state, body }) => addTeam(state, { ...body, isOwner: false }),
	"GET /teams/{team_id}": ({ state, params }) => getRecordById(state.teams, params.team_id),
	"POST /teams/{team_id}/invite-code": ({ state, params, body }) =>
		Object.assign(getRecordById(state.teams, params.team_id), body),
	"GET /teams/{team_id}/members": ({ state, query }) => createPage(state.teamMembers, query),
	"DELETE /teams/{team_id}/members/{user_id}": ({ state, params }) => {
		state.teamMembers = state.teamMembers.filter(({ userId }) => userId !== params.user_id);
		if (params.user_id === state.account.id) {
			state.teams = state.teams.filter(({ id }) => id !== params.team_id);
		}
	},
};

function addTeam(state, fields) {
	const team = buildTeam(fields);
	state.teams.push(team);
	return team;
}
