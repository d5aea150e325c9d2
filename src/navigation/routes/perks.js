export const PERK_ROUTES = [];
