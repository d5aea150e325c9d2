export const COMPANY_PEOPLE_ROUTES = [];
