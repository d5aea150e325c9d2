export const MENU_EDITOR_ROUTES = [];
