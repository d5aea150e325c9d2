export const REWARD_ROUTES = [];
