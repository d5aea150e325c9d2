const EMPTY_PERKS = {
	company: null,
	remainingCents: 0,
	mealPlan: null,
	credits: [],
	incentives: [],
};

export const createState = () => ({ perks: EMPTY_PERKS });

export const routes = {
	"GET /perks": ({ state }) => state.perks,
	"DELETE /account/company": ({ state }) => {
		state.account.company = null;
		state.perks = EMPTY_PERKS;
	},
};
