export const ORDER_HISTORY_ROUTES = [];
