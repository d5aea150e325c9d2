export const MENU_IMPORT_ROUTES = [];
