export const MERCHANT_SETUP_ROUTES = [];
