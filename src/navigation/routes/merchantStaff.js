export const MERCHANT_STAFF_ROUTES = [];
