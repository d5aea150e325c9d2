export const MERCHANT_QUEUE_ROUTES = [];
