export const TEAM_ROUTES = [];
