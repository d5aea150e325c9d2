/** Creates a team of `owner` and `members`, and returns it as the owner sees it. */
export async function createTeam(owner, members = [], { name = "Design team" } = {}) {
	const { id, inviteCode } = await owner.api.post("/teams", { name });
	for (const member of members) {
		await member.api.post("/teams/join", { inviteCode });
	}
	return owner.api.get(`/teams/${id}`);
}
