export const COMPANY_ROUTES = [];
