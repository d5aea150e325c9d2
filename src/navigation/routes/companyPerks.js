export const COMPANY_PERK_ROUTES = [];
